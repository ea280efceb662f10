import { createReadStream } from 'node:fs';
import split2 from 'split2';
import { ImportError } from './import-error.js';

/** Bounds the importer's memory. It is enough for an area of about 300,000 vertices. */
const MAX_LINE_LENGTH = 8_000_000;
/** A carriage return at the end of a chunk is not a match yet, since the next chunk may start with a line feed. */
const LINE_BREAK_PATTERN = /\r?\n|\r(?!$)/;
/** split2 scans an incomplete line again for each chunk, so long lines need large chunks. */
const CHUNK_BYTES = 1024 * 1024;
const SPLIT2_OVERFLOW_MESSAGE = 'maximum buffer reached';

/** Streams the lines that are not blank. `node:readline` has no length limit, so one line could exhaust memory. */
export async function* readLines(filePath: string): AsyncGenerator<{ lineNumber: number; text: string }> {
  const file = createReadStream(filePath, { highWaterMark: CHUNK_BYTES });
  const lines = file.pipe(split2(LINE_BREAK_PATTERN, { maxLength: MAX_LINE_LENGTH, readableHighWaterMark: 1 }));
  file.on('error', (error) => lines.destroy(error));
  let lineNumber = 0;
  try {
    for await (const text of lines) {
      lineNumber += 1;
      if (text.trim() !== '') {
        yield { lineNumber, text };
      }
    }
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    throw new ImportError(
      message === SPLIT2_OVERFLOW_MESSAGE
        ? `line ${lineNumber + 1}: longer than ${MAX_LINE_LENGTH} characters; expected one record per line`
        : `cannot read ${filePath}: ${message}`,
    );
  } finally {
    file.destroy();
  }
}
