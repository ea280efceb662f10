import { randomBytes, randomUUID } from 'node:crypto';
import { dirname } from 'node:path/posix';
import type { ObjectStorage } from '../../src/storage/object-storage.js';

const S3_LIST_PAGE_SIZE = 1000;

/** Defines the tests that every `ObjectStorage` passes. */
export const defineStorageContract = (storage: ObjectStorage): void => {
  const rootPrefix = `contract-${randomUUID()}`;
  const generateKey = (): string => `${rootPrefix}/${randomUUID()}`;
  const storeObject = async (key: string, bytes: Buffer): Promise<void> => {
    await storage.createPrefix(dirname(key));
    await storage.putObject(key, bytes);
  };

  afterAll(() => storage.deleteObjects(rootPrefix));

  it('returns the bytes that were stored', async () => {
    const key = `${generateKey()}/nested/full.jpg`;
    const bytes = randomBytes(1_000_000);

    await storeObject(key, bytes);

    expect(bytes.equals(await storage.getObject(key))).toBe(true);
  });

  it('keeps one complete object after concurrent writes to its key', async () => {
    const key = generateKey();
    const bytes = randomBytes(1_000_000);

    await Promise.all([storeObject(key, bytes), storeObject(key, bytes)]);

    expect(bytes.equals(await storage.getObject(key))).toBe(true);
  });

  it('rejects a read of a missing key', async () => {
    await expect(storage.getObject(generateKey())).rejects.toThrow();
  });

  it('deletes the objects at every depth under a prefix', async () => {
    const prefix = generateKey();
    await storeObject(`${prefix}/full.jpg`, Buffer.from('a'));
    await storeObject(`${prefix}/nested/full.jpg`, Buffer.from('b'));

    await storage.deleteObjects(prefix);

    await expect(storage.getObject(`${prefix}/full.jpg`)).rejects.toThrow();
    await expect(storage.getObject(`${prefix}/nested/full.jpg`)).rejects.toThrow();
  });

  it('keeps a sibling whose name starts with the deleted prefix', async () => {
    const prefix = generateKey();
    await storeObject(`${prefix}0/full.jpg`, Buffer.from('sibling'));

    await storage.deleteObjects(prefix);

    expect(String(await storage.getObject(`${prefix}0/full.jpg`))).toBe('sibling');
  });

  it('deletes more objects than one listing page holds', async () => {
    const prefix = generateKey();
    const keys = Array.from({ length: S3_LIST_PAGE_SIZE }, (_, index) => `${prefix}/${index}.jpg`);
    await Promise.all([...keys, `${prefix}/last.jpg`].map((key) => storeObject(key, Buffer.from('a'))));

    await storage.deleteObjects(prefix);

    await expect(storage.getObject(`${prefix}/last.jpg`)).rejects.toThrow();
  });

  it('accepts the deletion of a prefix without objects', async () => {
    await expect(storage.deleteObjects(generateKey())).resolves.toBeUndefined();
  });
};
