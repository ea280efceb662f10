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

    const { full, thumbnail } = await processPhoto(bytes);
    const storageKey = createStorageKey(userId, photoId, bytes);
    // The objects are written before the row, so a stored key always has both of them.
    await Promise.all([
      this.storage.putObject(getObjectKey(storageKey, 'full'), full),
      this.storage.putObject(getObjectKey(storageKey, 'thumbnail'), thumbnail),
    ]);
    await this.dataSource.transaction(async (manager) => {
      const revision = await allocateRevisions(userId, 1, manager);
      await manager.update(
        PhotoEntity,
        { userId, id: photoId, storageKey: IsNull() },
        { storageKey, byteCount: full.length, revision },
      );
    });

    // A concurrent upload of different bytes can have set the key first.
    const storedKey = await this.getStorageKey(userId, photoId);
    if (storedKey !== storageKey) {
      await this.storage.deleteObjects(storageKey);
    }
    return { storageKey: storedKey };
  }

  async downloadPhoto(userId: string, photoId: string, size: PhotoSize): Promise<Buffer> {
    const storageKey = await this.getStorageKey(userId, photoId);
    return this.storage.getObject(getObjectKey(storageKey, size));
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
