import { createReadStream } from 'node:fs';
import split2 from 'split2';
import { ImportError } from './import-error.js';

/** Bounds the importer's memory. It is enough for an area of about 300,000 vertices. */
const MAX_LINE_LENGTH = 8_000_000;
const SPLIT2_OVERFLOW_MESSAGE = 'maximum buffer reached';

/** Streams the lines that are not blank. `node:readline` has no length limit, so one line could exhaust memory. */
export async function* readLines(filePath: string): AsyncGenerator<{ lineNumber: number; text: string }> {
  const file = createReadStream(filePath);
  const lines = file.pipe(split2('\n', { maxLength: MAX_LINE_LENGTH, readableHighWaterMark: 1 }));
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
