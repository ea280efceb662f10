import { Check, Column, Entity, PrimaryColumn } from 'typeorm';
import { MAX_PHOTO_EDGE_PX } from '../../photos/photo-format.js';
import {
  MAX_ARTWORK_DIMENSIONS_LENGTH,
  MAX_ARTWORK_SURFACE_LENGTH,
  MAX_ARTWORK_TITLE_LENGTH,
  MAX_ORDER_KEY_LENGTH,
  type Photo,
  PHOTO_TYPES,
} from './photo.schema.js';
import { SyncedRecordEntity } from './synced-record.entity.js';
import { TimestampColumn } from './timestamp-column.decorator.js';

@Entity('photos')
@Check(`"width" BETWEEN 1 AND ${MAX_PHOTO_EDGE_PX} AND "height" BETWEEN 1 AND ${MAX_PHOTO_EDGE_PX}`)
export class PhotoEntity extends SyncedRecordEntity implements Photo {
  @PrimaryColumn('uuid')
  id: string;

  @Column('uuid')
  sessionId: string;

  @Column('smallint')
  width: number;

  @Column('smallint')
  height: number;

  @TimestampColumn()
  takenAt: string;

  @Column('enum', { enum: PHOTO_TYPES })
  photoType: Photo['photoType'];

  @Column('varchar', { length: MAX_ORDER_KEY_LENGTH })
  sessionOrder: string;

  @Column('boolean')
  inPortfolio: boolean;

  @Column('varchar', { length: MAX_ORDER_KEY_LENGTH, nullable: true })
  portfolioOrder: string | null;

  @Column('varchar', { length: MAX_ARTWORK_TITLE_LENGTH, nullable: true })
  artworkTitle: string | null;

  @Column('varchar', { length: MAX_ARTWORK_SURFACE_LENGTH, nullable: true })
  artworkSurface: string | null;

  @Column('varchar', { length: MAX_ARTWORK_DIMENSIONS_LENGTH, nullable: true })
  artworkDimensions: string | null;

  @Column('uuid', { array: true })
  collectionIds: string[];

  @Column('text', { nullable: true })
  storageKey: string | null;

  /** The size of the stored full image, or 0 when `storageKey` is null. */
  @Column('integer', { default: 0, select: false })
  byteCount: number;
}
