import type { FileService } from "@/lib/services/storage.types";

const DOCUMENT_DIRECTORY_URI = "file:///documents/";

export class InMemoryFiles implements FileService {
  /** When true, every write to the document directory fails as it does on a full disk. */
  isDiskFull = false;

  private readonly bytesByUri = new Map<string, Uint8Array<ArrayBuffer>>();
  private temporaryFileCount = 0;

  getFileUri = (path: string): string => DOCUMENT_DIRECTORY_URI + path;

  hasFile = async (path: string): Promise<boolean> => this.bytesByUri.has(this.getFileUri(path));

  readFile = async (path: string): Promise<Blob> =>
    new Blob([this.readBytes(this.getFileUri(path))], { type: "image/jpeg" });

  writeFile = async (path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> => {
    if (this.isDiskFull) {
      throw new Error(`no space left on device to write ${path}`);
    }
    this.bytesByUri.set(this.getFileUri(path), bytes);
  };

  importFile = async (sourceUri: string, path: string): Promise<void> => {
    await this.writeFile(path, this.readBytes(sourceUri));
    this.bytesByUri.delete(sourceUri);
  };

  deleteFile = async (path: string): Promise<void> => {
    this.bytesByUri.delete(this.getFileUri(path));
  };

  deleteDirectory = async (path: string): Promise<void> => {
    const childPaths = this.listPaths().filter((filePath) => filePath.startsWith(`${path}/`));
    await Promise.all(childPaths.map(this.deleteFile));
  };

  /** Lists the files in the document directory. */
  listPaths(): string[] {
    return [...this.bytesByUri.keys()]
      .filter((uri) => uri.startsWith(DOCUMENT_DIRECTORY_URI))
      .map((uri) => uri.slice(DOCUMENT_DIRECTORY_URI.length));
  }

  readBytes(uri: string): Uint8Array<ArrayBuffer> {
    const bytes = this.bytesByUri.get(uri);
    if (bytes === undefined) {
      throw new Error(`file ${uri} does not exist`);
    }
    return bytes;
  }

  /** Returns the new file's URI. */
  writeTemporaryFile(bytes: Uint8Array<ArrayBuffer>): string {
    this.temporaryFileCount += 1;
    const uri = `file:///cache/${this.temporaryFileCount}.jpg`;
    this.bytesByUri.set(uri, bytes);
    return uri;
  }
}
