import type { AccountExport } from '../../src/account/account.schemas.js';

/** Returns the path of the first link. Its origin is PUBLIC_URL, on which no test server listens. */
export const getArchivePath = ({ archives: [archive] }: AccountExport): string => {
  if (!archive) {
    throw new Error('the export has no archive');
  }
  return new URL(archive.url).pathname;
};
