import { Check, Column, Entity, PrimaryColumn } from 'typeorm';
import { MEDIA } from './field.schemas.js';
import {
  MAX_ARTIST_STATEMENT_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_TIMEZONE_LENGTH,
  type Profile,
  UNIT_SYSTEMS,
} from './profile.schema.js';
import { SyncedRecordEntity } from './synced-record.entity.js';
import { TimestampColumn } from './timestamp-column.decorator.js';

@Entity('profiles')
@Check('"id" = "userId"')
export class ProfileEntity extends SyncedRecordEntity implements Profile {
  @PrimaryColumn('uuid')
  id: string;

  @Column('varchar', { length: MAX_DISPLAY_NAME_LENGTH })
  displayName: string;

  @Column('enum', { enum: MEDIA, array: true })
  media: Profile['media'];

  @Column('text', { nullable: true })
  reminderTime: string | null;

  @Column('varchar', { length: MAX_TIMEZONE_LENGTH })
  timezone: string;

  @Column('enum', { enum: UNIT_SYSTEMS })
  unitSystem: Profile['unitSystem'];

  @Column('varchar', { length: MAX_ARTIST_STATEMENT_LENGTH })
  artistStatement: string;

  @TimestampColumn()
  onboardedAt: string;
}
