import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { subHours } from 'date-fns/subHours';
import { DataSource, type EntityManager, type SelectQueryBuilder } from 'typeorm';
import { ObjectStorage } from '../storage/object-storage.js';
import { allocateRevisions } from '../sync/queries/allocate-revisions.js';
import { PhotoEntity } from '../sync/records/photo.entity.js';
import { UserEntity } from '../users/user.entity.js';
import { selectStoredPhotos } from './select-stored-photos.js';
import { getPhotoPrefix } from './storage-keys.js';

const RETENTION_HOURS = 30 * 24;

type PhotoKey = Pick<PhotoEntity, 'userId' | 'id'>;

const selectExpiredPhotos = (manager: EntityManager): SelectQueryBuilder<PhotoEntity> =>
  selectStoredPhotos(manager)
    .select(['photo.userId', 'photo.id'])
    .innerJoin(UserEntity, 'owner', 'owner.id = photo.userId AND owner.deletedAt IS NULL')
    .andWhere(
      '((photo.deleted AND photo.receivedAt <= :cutoff) OR (session.deleted AND session.receivedAt <= :cutoff))',
      {
        cutoff: subHours(new Date(), RETENTION_HOURS),
      },
    );

@Injectable()
export class PhotoPurgeService {
  private readonly logger = new Logger(PhotoPurgeService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly storage: ObjectStorage,
  ) {}

  /** A photo that fails keeps its `storageKey`, so the next run retries it. */
  @Cron(CronExpression.EVERY_DAY_AT_3AM, { name: 'purgeDeletedPhotos', waitForCompletion: true })
  async purgeDeletedPhotos(): Promise<void> {
    for (const photo of await selectExpiredPhotos(this.dataSource.manager).getMany()) {
      try {
        await this.purgePhoto(photo);
      } catch (error) {
        this.logger.error({ err: error, photoId: photo.id }, 'photo purge failed');
      }
    }
  }

  private purgePhoto({ userId, id }: PhotoKey): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      // This locks the user's row, so no push can restore the photo between the check and the deletion.
      const revision = await allocateRevisions(userId, 1, manager);
      const isStillExpired = await selectExpiredPhotos(manager).andWhere({ userId, id }).getExists();
      if (isStillExpired) {
        await this.storage.deleteObjects(getPhotoPrefix(userId, id));
        await manager.update(PhotoEntity, { userId, id }, { storageKey: null, byteCount: 0, revision });
      }
    });
  }
}
