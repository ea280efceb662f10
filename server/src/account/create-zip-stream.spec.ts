import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { createZipStream } from './create-zip-stream.js';

const buildEntries = (count: number, readBytes: () => Promise<Buffer>) =>
  Array.from({ length: count }, (_, index) => ({ fileName: `${index}.jpg`, date: new Date('2024-05-01'), readBytes }));

describe('createZipStream', () => {
  it('does not read an entry long before the consumer reaches it', async ({ task }) => {
    const readBytes = vi.fn(async () => Buffer.alloc(1_000_000));
    const stream = createZipStream(buildEntries(100, readBytes));

    await once(stream, 'readable');
    await vi.waitUntil(() => readBytes.mock.calls.length > 0, task.timeout);

    expect(readBytes.mock.calls.length).toBeLessThan(5);
  });

  it('fails when an entry cannot be read', async () => {
    const stream = createZipStream(buildEntries(2, () => Promise.reject(new Error('read failed'))));

    await expect(buffer(stream)).rejects.toThrow('read failed');
  });
});
