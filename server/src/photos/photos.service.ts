import { Injectable, NotFoundException } from '@nestjs/common';
import { DataSource, IsNull } from 'typeorm';
import { ObjectStorage } from '../storage/object-storage.js';
import { allocateRevisions } from '../sync/queries/allocate-revisions.js';
import { PhotoEntity } from '../sync/records/photo.entity.js';
import type { PhotoSize, UploadResult } from './photos.schemas.js';
import { processPhoto } from './process-photo.js';
import { createStorageKey, getObjectKey } from './storage-keys.js';

@Injectable()
export class PhotosService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly storage: ObjectStorage,
  ) {}

  async uploadPhoto(userId: string, photoId: string, bytes: Buffer): Promise<UploadResult> {
    const photo = await this.getPhoto(userId, photoId);
    if (photo.storageKey !== null) {
      return { storageKey: photo.storageKey };
    }

    const [{ full, thumbnail }, storageKey] = await Promise.all([
      processPhoto(bytes),
      createStorageKey(userId, photoId, bytes),
    ]);
    // The objects are written before the row, so a stored key always has both of them.
    const objectWrites = [
      this.storage.putObject(getObjectKey(storageKey, 'full'), full),
      this.storage.putObject(getObjectKey(storageKey, 'thumbnail'), thumbnail),
    ];
    // If one write fails, the other must not outlive the request and overlap its retry.
    await Promise.allSettled(objectWrites);
    await Promise.all(objectWrites);

    const { affected } = await this.dataSource.transaction(async (manager) => {
      const revision = await allocateRevisions(userId, 1, manager);
      return manager.update(
        PhotoEntity,
        { userId, id: photoId, storageKey: IsNull() },
        { storageKey, byteCount: full.length, revision },
      );
    });
    return affected === 1 ? { storageKey } : this.discardDuplicateUpload(userId, photoId, storageKey);
  }

  async downloadPhoto(userId: string, photoId: string, size: PhotoSize): Promise<Buffer> {
    const storageKey = await this.getStorageKey(userId, photoId);
    return this.storage.getObject(getObjectKey(storageKey, size));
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
