import { Column, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { UserEntity } from '../../users/user.entity.js';
import type { SyncedRecord } from './synced-record.schema.js';
import { TimestampColumn } from './timestamp-column.decorator.js';

/**
 * Columns with `select: false` never leave the server.
 * Synced tables have no foreign keys to each other, because a child can arrive before its parent.
 */
@Index(['userId', 'revision'], { unique: true })
export abstract class SyncedRecordEntity implements SyncedRecord {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  userId: string;

  abstract id: string;

  @TimestampColumn()
  updatedAt: string;

  @Column('boolean')
  deleted: boolean;

  @Column('integer', { select: false })
  revision: number;

  /** When this version was pushed. Unlike `updatedAt`, it does not depend on a device's clock. */
  @Column('timestamptz', { select: false })
  receivedAt: Date;
}
