import type { z } from 'zod';
import { ChallengeCompletionEntity } from './records/challenge-completion.entity.js';
import { challengeCompletionSchema } from './records/challenge-completion.schema.js';
import { CollectionEntity } from './records/collection.entity.js';
import { collectionSchema } from './records/collection.schema.js';
import { EarnedAchievementEntity } from './records/earned-achievement.entity.js';
import { earnedAchievementSchema } from './records/earned-achievement.schema.js';
import { GoalEntity } from './records/goal.entity.js';
import { goalSchema } from './records/goal.schema.js';
import { PhotoEntity } from './records/photo.entity.js';
import { pushedPhotoSchema } from './records/photo.schema.js';
import { ProfileEntity } from './records/profile.entity.js';
import { profileSchema } from './records/profile.schema.js';
import { SessionEntity } from './records/session.entity.js';
import { sessionSchema } from './records/session.schema.js';
import { SpotEntity } from './records/spot.entity.js';
import { spotSchema } from './records/spot.schema.js';
import type { SyncedRecordEntity } from './records/synced-record.entity.js';
import type { SyncedRecord } from './records/synced-record.schema.js';
import type { RecordType } from './sync.schemas.js';

export const RECORD_ENTITIES: Record<RecordType, new () => SyncedRecordEntity> = {
  profile: ProfileEntity,
  sessions: SessionEntity,
  photos: PhotoEntity,
  spots: SpotEntity,
  goals: GoalEntity,
  collections: CollectionEntity,
  completions: ChallengeCompletionEntity,
  achievements: EarnedAchievementEntity,
};

export const PUSHED_RECORD_SCHEMAS = {
  profile: profileSchema,
  sessions: sessionSchema,
  photos: pushedPhotoSchema,
  spots: spotSchema,
  goals: goalSchema,
  collections: collectionSchema,
  completions: challengeCompletionSchema,
  achievements: earnedAchievementSchema,
} satisfies Record<RecordType, z.ZodType<SyncedRecord>>;
