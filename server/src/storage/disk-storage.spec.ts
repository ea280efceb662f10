import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { defineStorageContract } from '../../test/support/storage-contract.js';
import { DiskStorage } from './disk-storage.js';

describe('DiskStorage', () => {
  defineStorageContract(new DiskStorage(tmpdir()));

  it('completes the file of an interrupted write', async () => {
    const directory = await mkdtemp(join(tmpdir(), 'pochade-storage-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const storage = new DiskStorage(directory);
    await writeFile(join(directory, 'full.jpg'), 'comp');

    await storage.putObject('full.jpg', Buffer.from('complete'));

    expect(String(await storage.getObject('full.jpg'))).toBe('complete');
  });
});
