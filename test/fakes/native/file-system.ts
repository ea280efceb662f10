import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

// The part of expo-file-system that src/device calls, on a real temporary directory. As on a
// phone, it throws for a missing parent directory, an existing destination or a missing source.

class Entry {
  readonly path: string;

  constructor(base: string | Entry, ...segments: string[]) {
    this.path = path.join(typeof base === "string" ? fileURLToPath(base) : base.path, ...segments);
  }

  get uri(): string {
    return pathToFileURL(this.path).href;
  }

  get exists(): boolean {
    return fs.existsSync(this.path);
  }

  delete(): void {
    fs.rmSync(this.path, { recursive: true });
  }
}

class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}): void {
    if (this.exists && !idempotent) {
      throw new Error(`directory ${this.path} already exists`);
    }
    if (!this.exists) {
      fs.mkdirSync(this.path, { recursive: intermediates });
    }
  }
}

class File extends Entry {
  get parentDirectory(): Directory {
    return new Directory(this, "..");
  }

  write(content: string | Uint8Array): void {
    fs.writeFileSync(this.path, content);
  }

  async base64(): Promise<string> {
    return fs.readFileSync(this.path, "base64");
  }

  open(): { readBytes: (length: number) => Uint8Array; close: () => void } {
    const descriptor = fs.openSync(this.path, "r");
    return {
      readBytes: (length) => fs.readFileSync(descriptor).subarray(0, length),
      close: () => fs.closeSync(descriptor),
    };
  }

  async copy(destination: File, { overwrite = false } = {}): Promise<void> {
    fs.copyFileSync(this.path, destination.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }

  async move(destination: File, options?: { overwrite: boolean }): Promise<void> {
    await this.copy(destination, options);
    this.delete();
  }
}

const root = new Directory(pathToFileURL(tmpdir()).href, `pochade-files-${crypto.randomUUID()}`);
const Paths = { cache: new Directory(root, "cache"), document: new Directory(root, "documents") };

export const fakeFileSystem = { Directory, File, FileMode: { ReadOnly: "r" }, Paths };

export const listCacheUris = (): string[] =>
  fs.readdirSync(Paths.cache.path).map((name) => new File(Paths.cache, name).uri);

/** Returns the new file's URI. */
export const writeCacheFile = (name: string, content: string | Uint8Array): string => {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
};

export const readFileAtUri = (uri: string): Buffer => fs.readFileSync(fileURLToPath(uri));

beforeEach(() => {
  Paths.cache.create({ intermediates: true });
  Paths.document.create();
});

afterEach(() => root.delete());
