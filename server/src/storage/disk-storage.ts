import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { ObjectStorage } from './object-storage.js';

const OWNER_ONLY_MODE = 0o700;

export class DiskStorage implements ObjectStorage {
  constructor(private readonly directory: string) {}

  async putObject(key: string, bytes: Buffer): Promise<void> {
    const path = join(this.directory, key);
    const temporaryPath = `${path}.${randomUUID()}.tmp`;
    await mkdir(dirname(path), { recursive: true, mode: OWNER_ONLY_MODE });
    try {
      await writeFile(temporaryPath, bytes, { flush: true });
      await rename(temporaryPath, path);
    } catch (error) {
      await rm(temporaryPath, { force: true });
      throw error;
    }
  }

  getObject(key: string): Promise<Buffer> {
    return readFile(join(this.directory, key));
  }

  deleteObjects(prefix: string): Promise<void> {
    return rm(join(this.directory, prefix), { recursive: true, force: true });
  }
}
