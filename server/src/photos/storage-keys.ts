import { subtle } from 'node:crypto';
import type { PhotoSize } from './photos.schemas.js';

const CONTENT_HASH_LENGTH = 16;

export const getUserPrefix = (userId: string): string => `photos/${userId}`;

export const getPhotoPrefix = (userId: string, photoId: string): string => `${getUserPrefix(userId)}/${photoId}`;

/** The content hash makes a retry write the same objects, and keeps different bytes from overwriting them. */
export const createStorageKey = async (userId: string, photoId: string, bytes: Buffer): Promise<string> => {
  const digest = await subtle.digest('SHA-256', bytes);
  const contentHash = Buffer.from(digest).toString('hex').slice(0, CONTENT_HASH_LENGTH);
  return `${getPhotoPrefix(userId, photoId)}/${contentHash}`;
};

export const getObjectKey = (storageKey: string, size: PhotoSize): string => `${storageKey}/${size}.jpg`;
