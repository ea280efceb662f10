import { Readable } from 'node:stream';
import JSZip from 'jszip';

export type ZipEntry = { fileName: string; date: Date; readBytes: () => Promise<Buffer> };

async function* readEntryLazily(entry: ZipEntry): AsyncGenerator<Buffer> {
  yield await entry.readBytes();
}

/** An entry is read only when the consumer reaches it, so memory does not grow with the archive's size. */
export const createZipStream = (entries: ZipEntry[]): Readable => {
  const zip = new JSZip();
  for (const entry of entries) {
    zip.file(entry.fileName, Readable.from(readEntryLazily(entry)), { date: entry.date });
  }
  // jszip returns a readable-stream 2 object, which is not a node:stream Readable.
  return new Readable().wrap(zip.generateNodeStream({ compression: 'STORE', streamFiles: true }));
};
