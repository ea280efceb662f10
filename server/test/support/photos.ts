import type { Photo } from '../../src/sync/records/photo.schema.js';
import type { ApiClient } from './api-client.js';
import { buildPhoto } from './builders.js';
import { buildJpeg } from './images.js';

/** Pushes a photo's record and uploads no file. */
export const createPendingPhoto = async (client: ApiClient, overrides?: Partial<Photo>): Promise<Photo> => {
  const photo = buildPhoto(overrides);
  await client.pushChanges({ photos: [photo] });
  return photo;
};

export const createUploadedPhoto = async (client: ApiClient, overrides?: Partial<Photo>): Promise<Photo> => {
  const photo = await createPendingPhoto(client, overrides);
  const response = await client.uploadPhoto(photo.id, await buildJpeg()).expect(200);
  return { ...photo, storageKey: response.body.storageKey };
};
