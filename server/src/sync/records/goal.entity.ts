import { Check, Column, Entity, PrimaryColumn } from 'typeorm';
import { type Goal, GOAL_TARGET_UNITS, GOAL_TYPES, MAX_GOAL_TARGET } from './goal.schema.js';
import { SyncedRecordEntity } from './synced-record.entity.js';
import { TimestampColumn } from './timestamp-column.decorator.js';

@Entity('goals')
@Check(`"target" BETWEEN 1 AND ${MAX_GOAL_TARGET}`)
export class GoalEntity extends SyncedRecordEntity implements Goal {
  @PrimaryColumn('uuid')
  id: string;

  @Column('enum', { enum: GOAL_TYPES })
  type: Goal['type'];

  @Column('smallint')
  target: number;

  @Column('enum', { enum: GOAL_TARGET_UNITS })
  targetUnit: Goal['targetUnit'];

  @Column('date', { nullable: true })
  endsOn: string | null;

  @TimestampColumn({ nullable: true })
  archivedAt: string | null;

  @TimestampColumn()
  createdAt: string;
}
