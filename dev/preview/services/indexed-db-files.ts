import { createStore, del, entries, get, set } from "idb-keyval";
import type { FileService } from "@/lib/services/storage.types";

// Fails to decode as an image, like a missing file on a phone, and sends no request.
const MISSING_FILE_URI = "data:,";

export const openIndexedDbFiles = async (): Promise<FileService> => {
  const blobStore = createStore("pochade-files", "blobs");
  const storedFiles = await entries<string, Blob>(blobStore);
  // getFileUri is synchronous, so every file has an object URL in advance.
  const urisByPath = new Map(storedFiles.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  const writeBlob = async (path: string, blob: Blob): Promise<void> => {
    await set(path, blob, blobStore);
    urisByPath.set(path, URL.createObjectURL(blob));
  };

  const deleteFile = async (path: string): Promise<void> => {
    await del(path, blobStore);
    urisByPath.delete(path);
  };

  return {
    getFileUri: (path) => urisByPath.get(path) ?? MISSING_FILE_URI,
    hasFile: async (path) => urisByPath.has(path),
    readFile: async (path) => {
      const blob = await get<Blob>(path, blobStore);
      if (blob === undefined) {
        throw new Error(`file ${path} does not exist`);
      }
      return blob;
    },
    writeFile: (path, bytes) => writeBlob(path, new Blob([bytes], { type: "image/jpeg" })),
    importFile: async (sourceUri, path) => writeBlob(path, await (await fetch(sourceUri)).blob()),
    deleteFile,
    deleteDirectory: async (path) => {
      const childPaths = [...urisByPath.keys()].filter((key) => key.startsWith(`${path}/`));
      await Promise.all(childPaths.map(deleteFile));
    },
  };
};
