import type { EntityManager, FindOptionsWhere } from 'typeorm';
import { ChallengeCompletionEntity } from '../records/challenge-completion.entity.js';
import { CollectionEntity } from '../records/collection.entity.js';
import { EarnedAchievementEntity } from '../records/earned-achievement.entity.js';
import { GoalEntity } from '../records/goal.entity.js';
import { PhotoEntity } from '../records/photo.entity.js';
import { ProfileEntity } from '../records/profile.entity.js';
import { SessionEntity } from '../records/session.entity.js';
import { SpotEntity } from '../records/spot.entity.js';
import type { SyncedRecordEntity } from '../records/synced-record.entity.js';
import type { Changes, RecordType } from '../sync.schemas.js';
import { findRecords } from './find-records.js';

export type RecordFilters = Map<RecordType, FindOptionsWhere<SyncedRecordEntity>>;

/** Reads the user's records that match `filters`. A record type without a filter is not queried. */
export const findChanges = async (userId: string, filters: RecordFilters, manager: EntityManager): Promise<Changes> => {
  const findRecordsOfType = async <T extends SyncedRecordEntity>(
    recordType: RecordType,
    entity: new () => T,
  ): Promise<Omit<T, 'userId'>[]> => {
    const filter = filters.get(recordType);
    return filter ? findRecords(entity, { ...filter, userId }, manager) : [];
  };

  const [profile = null] = await findRecordsOfType('profile', ProfileEntity);
  return {
    profile,
    sessions: await findRecordsOfType('sessions', SessionEntity),
    photos: await findRecordsOfType('photos', PhotoEntity),
    spots: await findRecordsOfType('spots', SpotEntity),
    goals: await findRecordsOfType('goals', GoalEntity),
    collections: await findRecordsOfType('collections', CollectionEntity),
    completions: await findRecordsOfType('completions', ChallengeCompletionEntity),
    achievements: await findRecordsOfType('achievements', EarnedAchievementEntity),
  };
};
