import { Injectable, NotFoundException } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { ObjectStorage } from '../storage/object-storage.js';
import { PhotoEntity } from '../sync/records/photo.entity.js';
import type { PhotoSize, UploadResult } from './photos.schemas.js';
import { processPhoto } from './process-photo.js';
import { setStorageKey } from './set-storage-key.js';
import { createStorageKey, getObjectKey } from './storage-keys.js';

type UploadTarget = { storageKey: string; isStored: boolean };

@Injectable()
export class PhotosService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly storage: ObjectStorage,
  ) {}

  async uploadPhoto(userId: string, photoId: string, bytes: Buffer): Promise<UploadResult> {
    const [{ full, thumbnail }, { storageKey, isStored }] = await Promise.all([
      processPhoto(bytes),
      this.prepareUpload(userId, photoId, bytes),
    ]);
    if (isStored) {
      return { storageKey };
    }

    // The objects are written before the row, so a stored key always has both of them.
    const objectWrites = [
      this.storage.putObject(getObjectKey(storageKey, 'full'), full),
      this.storage.putObject(getObjectKey(storageKey, 'thumbnail'), thumbnail),
    ];
    // If one write fails, the other must not outlive the request and overlap its retry.
    await Promise.allSettled(objectWrites);
    await Promise.all(objectWrites);

    const storedPhoto = { userId, id: photoId, storageKey, byteCount: full.length };
    const isFirstUpload = await setStorageKey(storedPhoto, this.dataSource.manager);
    return isFirstUpload ? { storageKey } : this.discardDuplicateUpload(userId, photoId, storageKey);
  }

  async downloadPhoto(userId: string, photoId: string, size: PhotoSize): Promise<Buffer> {
    const storageKey = await this.getStorageKey(userId, photoId);
    return this.storage.getObject(getObjectKey(storageKey, size));
  }

  /** The steps of an upload that need no pixels, and so can run during the image work. */
  private async prepareUpload(userId: string, photoId: string, bytes: Buffer): Promise<UploadTarget> {
    const photo = await this.getPhoto(userId, photoId);
    if (photo.storageKey !== null) {
      return { storageKey: photo.storageKey, isStored: true };
    }
    const storageKey = await createStorageKey(userId, photoId, bytes);
    await this.storage.createPrefix(storageKey);
    return { storageKey, isStored: false };
  }

  /** A concurrent upload set the key first. Its objects are also this upload's if the bytes were equal. */
  private async discardDuplicateUpload(userId: string, photoId: string, duplicateKey: string): Promise<UploadResult> {
    const storageKey = await this.getStorageKey(userId, photoId);
    if (storageKey !== duplicateKey) {
      await this.storage.deleteObjects(duplicateKey);
    }
    return { storageKey };
  }

  private async getPhoto(userId: string, photoId: string): Promise<PhotoEntity> {
    const photo = await this.dataSource.manager.findOneBy(PhotoEntity, { userId, id: photoId });
    if (!photo) {
      throw new NotFoundException(`photoId ${photoId} has no record`);
    }
    return photo;
  }

  private async getStorageKey(userId: string, photoId: string): Promise<string> {
    const { storageKey } = await this.getPhoto(userId, photoId);
    if (storageKey === null) {
      throw new NotFoundException(`photoId ${photoId} has no stored file`);
    }
    return storageKey;
  }
}
