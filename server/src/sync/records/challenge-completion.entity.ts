import { Check, Column, Entity, PrimaryColumn } from 'typeorm';
import type { ChallengeCompletion } from './challenge-completion.schema.js';
import { MAX_SLUG_LENGTH } from './field.schemas.js';
import { SyncedRecordEntity } from './synced-record.entity.js';
import { TimestampColumn } from './timestamp-column.decorator.js';

@Entity('challenge_completions')
@Check('"id" = "sessionId"')
export class ChallengeCompletionEntity extends SyncedRecordEntity implements ChallengeCompletion {
  @PrimaryColumn('uuid')
  id: string;

  @Column('varchar', { length: MAX_SLUG_LENGTH })
  challengeId: string;

  @Column('uuid')
  sessionId: string;

  @TimestampColumn()
  completedAt: string;
}
