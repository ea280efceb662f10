import { Check, Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { MAX_EXTERNAL_PLACE_ID_LENGTH } from '../sync/records/spot.schema.js';
import { MAX_PLACE_NAME_LENGTH, type Place, PLACE_DATA_SOURCES, PLACE_TYPES } from './places.schemas.js';

@Entity('places')
@Check('abs("lat") <= 90 AND abs("lng") <= 180')
// Expression indexes, which only a migration can declare.
@Index('IDX_places_position', { synchronize: false })
@Index('IDX_places_merge_bounds', { synchronize: false })
export class PlaceEntity implements Place {
  @PrimaryColumn('varchar', { length: MAX_EXTERNAL_PLACE_ID_LENGTH })
  id: string;

  @Column('varchar', { length: MAX_PLACE_NAME_LENGTH })
  name: string;

  @Column('enum', { enum: PLACE_TYPES })
  type: Place['type'];

  @Column('double precision')
  lat: number;

  @Column('double precision')
  lng: number;

  @Index({ where: `"dataSource" = 'seed'` })
  @Column('enum', { enum: PLACE_DATA_SOURCES })
  dataSource: Place['dataSource'];

  /** Null for a point. For an area, the distance within which a point of the same name and type is the same place. */
  @Column('integer', { nullable: true })
  mergeRadiusMeters: number | null;

  /** A replaced seed place or a merged point. The row is kept, so that loading it again cannot restore it. */
  @Column('boolean', { default: false })
  isSuperseded: boolean;
}

/** The columns that a seed file or an import supplies. */
export type PlaceRow = Omit<PlaceEntity, 'isSuperseded'>;
