import type { Readable } from 'node:stream';
import { Inject, Injectable, NotFoundException } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { addHours } from 'date-fns/addHours';
import { Any, DataSource, LessThanOrEqual, MoreThan } from 'typeorm';
import { generateToken, hashToken } from '../auth/opaque-token.js';
import { selectStoredPhotos } from '../photos/select-stored-photos.js';
import { getObjectKey } from '../photos/storage-keys.js';
import { SETTINGS, type Settings } from '../settings/settings.js';
import { ObjectStorage } from '../storage/object-storage.js';
import { PhotoEntity } from '../sync/records/photo.entity.js';
import type { ArchiveLink } from './account.schemas.js';
import { createZipStream, type ZipEntry } from './create-zip-stream.js';
import { PhotoArchiveEntity } from './photo-archive.entity.js';
import { splitArchive } from './split-archive.js';

const LINK_LIFETIME_HOURS = 24;

type ArchiveDownload = { fileName: string; stream: Readable };

@Injectable()
export class PhotoArchiveService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly dataSource: DataSource,
    private readonly storage: ObjectStorage,
  ) {}

  /** The links cover every uploaded photo that the user can see in the app. */
  async createLinks(userId: string): Promise<ArchiveLink[]> {
    const photos = await selectStoredPhotos(this.dataSource.manager)
      .select(['photo.id', 'photo.byteCount'])
      .andWhere({ userId, deleted: false })
      .andWhere('session.deleted IS NOT TRUE')
      .orderBy('photo.takenAt')
      .getMany();
    const parts = splitArchive(photos);
    const expiresAt = addHours(new Date(), LINK_LIFETIME_HOURS);

    const links: ArchiveLink[] = [];
    for (const [index, { photoIds, byteCount }] of parts.entries()) {
      const token = generateToken();
      await this.dataSource.manager.insert(PhotoArchiveEntity, {
        tokenHash: hashToken(token),
        userId,
        fileName: parts.length === 1 ? 'pochade-photos.zip' : `pochade-photos-${index + 1}-of-${parts.length}.zip`,
        photoIds,
        expiresAt,
      });
      links.push({
        url: `${this.settings.publicUrl}/account/archives/${token}`,
        expiresAt: expiresAt.toISOString(),
        photoCount: photoIds.length,
        byteCount,
      });
    }
    return links;
  }

  async openArchive(token: string): Promise<ArchiveDownload> {
    const archive = await this.dataSource.manager.findOneBy(PhotoArchiveEntity, {
      tokenHash: hashToken(token),
      expiresAt: MoreThan(new Date()),
    });
    if (!archive) {
      // The user reads this message in a browser.
      throw new NotFoundException('This link has expired. Export your data again in Pochade to get a new one.');
    }
    const photos = await this.dataSource.manager.find(PhotoEntity, {
      select: { id: true, takenAt: true, storageKey: true },
      where: { userId: archive.userId, id: Any(archive.photoIds) },
      order: { takenAt: 'ASC' },
    });
    const entries = photos.flatMap(({ id, takenAt, storageKey }) =>
      storageKey === null ? [] : [this.createEntry(id, takenAt, storageKey)],
    );
    return { fileName: archive.fileName, stream: createZipStream(entries) };
  }

  @Cron(CronExpression.EVERY_HOUR, { name: 'deleteExpiredLinks' })
  async deleteExpiredLinks(): Promise<void> {
    await this.dataSource.manager.delete(PhotoArchiveEntity, { expiresAt: LessThanOrEqual(new Date()) });
  }

  private createEntry(photoId: string, takenAt: string, storageKey: string): ZipEntry {
    const [takenOn] = takenAt.split('T');
    return {
      fileName: `${takenOn}_${photoId}.jpg`,
      date: new Date(takenAt),
      readBytes: () => this.storage.getObject(getObjectKey(storageKey, 'full')),
    };
  }
}
