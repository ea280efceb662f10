import { Entity, PrimaryColumn } from 'typeorm';
import type { EarnedAchievement } from './earned-achievement.schema.js';
import { MAX_SLUG_LENGTH } from './field.schemas.js';
import { SyncedRecordEntity } from './synced-record.entity.js';
import { TimestampColumn } from './timestamp-column.decorator.js';

@Entity('earned_achievements')
export class EarnedAchievementEntity extends SyncedRecordEntity implements EarnedAchievement {
  @PrimaryColumn('varchar', { length: MAX_SLUG_LENGTH })
  id: string;

  @TimestampColumn()
  earnedAt: string;
}
