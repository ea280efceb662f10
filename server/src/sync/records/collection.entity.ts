import { Column, Entity, PrimaryColumn } from 'typeorm';
import { type Collection, MAX_COLLECTION_NAME_LENGTH } from './collection.schema.js';
import { SyncedRecordEntity } from './synced-record.entity.js';
import { TimestampColumn } from './timestamp-column.decorator.js';

@Entity('collections')
export class CollectionEntity extends SyncedRecordEntity implements Collection {
  @PrimaryColumn('uuid')
  id: string;

  @Column('varchar', { length: MAX_COLLECTION_NAME_LENGTH })
  name: string;

  @TimestampColumn()
  createdAt: string;
}
