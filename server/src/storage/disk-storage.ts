import { constants, writeFile } from 'node:fs';
import { mkdir, open, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { ObjectStorage } from './object-storage.js';

const OWNER_ONLY_MODE = 0o700;
// Without O_TRUNC, a repeated write leaves a complete object readable throughout.
const DURABLE_WRITE_FLAGS = constants.O_WRONLY | constants.O_CREAT | constants.O_SYNC;

// The writeFile of node:fs/promises returns to the event loop after each 512 KiB.
const writeWholeFile = promisify(writeFile);

export class DiskStorage implements ObjectStorage {
  constructor(private readonly directory: string) {}

  async createPrefix(prefix: string): Promise<void> {
    await mkdir(join(this.directory, prefix), { recursive: true, mode: OWNER_ONLY_MODE });
  }

  async putObject(key: string, bytes: Buffer): Promise<void> {
    const file = await open(join(this.directory, key), DURABLE_WRITE_FLAGS);
    try {
      await writeWholeFile(file.fd, bytes);
    } finally {
      await file.close();
    }
  }

  getObject(key: string): Promise<Buffer> {
    return readFile(join(this.directory, key));
  }

  deleteObjects(prefix: string): Promise<void> {
    return rm(join(this.directory, prefix), { recursive: true, force: true });
  }
}
