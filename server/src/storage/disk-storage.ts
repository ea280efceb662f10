import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs';
import { mkdir, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { ObjectStorage } from './object-storage.js';

const OWNER_ONLY_MODE = 0o700;

// The writeFile of node:fs/promises returns to the event loop after each 512 KiB.
const writeWholeFile = promisify(writeFile);

export class DiskStorage implements ObjectStorage {
  constructor(private readonly directory: string) {}

  async createPrefix(prefix: string): Promise<void> {
    await mkdir(join(this.directory, prefix), { recursive: true, mode: OWNER_ONLY_MODE });
  }

  async putObject(key: string, bytes: Buffer): Promise<void> {
    const path = join(this.directory, key);
    const temporaryPath = `${path}.${randomUUID()}.tmp`;
    try {
      await writeWholeFile(temporaryPath, bytes, { flush: true });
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
