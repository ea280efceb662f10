import { Check, Column, Entity, PrimaryColumn } from 'typeorm';
import {
  MAX_EXTERNAL_PLACE_ID_LENGTH,
  MAX_SPOT_NAME_LENGTH,
  MAX_SPOT_NOTES_LENGTH,
  type Spot,
  SPOT_TYPES,
} from './spot.schema.js';
import { SyncedRecordEntity } from './synced-record.entity.js';
import { TimestampColumn } from './timestamp-column.decorator.js';

@Entity('spots')
@Check('abs("lat") <= 90 AND abs("lng") <= 180')
export class SpotEntity extends SyncedRecordEntity implements Spot {
  @PrimaryColumn('uuid')
  id: string;

  @Column('varchar', { length: MAX_SPOT_NAME_LENGTH })
  name: string;

  @Column('enum', { enum: SPOT_TYPES })
  type: Spot['type'];

  @Column('double precision')
  lat: number;

  @Column('double precision')
  lng: number;

  @Column('varchar', { length: MAX_SPOT_NOTES_LENGTH })
  notes: string;

  @Column('varchar', { length: MAX_EXTERNAL_PLACE_ID_LENGTH, nullable: true })
  externalPlaceId: string | null;

  @TimestampColumn()
  createdAt: string;
}
