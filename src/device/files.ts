import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import type { FileService } from "@/lib/services/storage.types";

const getDocumentFile = (path: string): File => new File(Paths.document, path);

const moveToDocuments = async (source: File, path: string): Promise<void> => {
  const destination = getDocumentFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
};

const deleteIfExists = (entry: File | Directory): void => {
  if (entry.exists) {
    entry.delete();
  }
};

export const files: FileService = {
  getFileUri: (path) => getDocumentFile(path).uri,
  hasFile: async (path) => getDocumentFile(path).exists,
  readFile: async (path) => getDocumentFile(path),
  writeFile: async (path, bytes) => {
    // File.write is not atomic, and a truncated file at `path` would count as complete.
    const temporaryFile = new File(Paths.cache, randomUUID());
    temporaryFile.write(bytes);
    await moveToDocuments(temporaryFile, path);
  },
  importFile: async (sourceUri, path) => moveToDocuments(new File(sourceUri), path),
  deleteFile: async (path) => deleteIfExists(getDocumentFile(path)),
  deleteDirectory: async (path) => deleteIfExists(new Directory(Paths.document, path)),
};
