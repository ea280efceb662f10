import { Check, Column, Entity, PrimaryColumn } from 'typeorm';
import { MAX_SLUG_LENGTH, MEDIA } from './field.schemas.js';
import {
  MAX_SESSION_MINUTES,
  MAX_SESSION_NOTES_LENGTH,
  MAX_SESSION_TITLE_LENGTH,
  MAX_SWATCH_COUNT,
  MAX_THEME_COUNT,
  MAX_THEME_LENGTH,
  type Session,
  SESSION_SETTINGS,
} from './session.schema.js';
import { SyncedRecordEntity } from './synced-record.entity.js';
import { TimestampColumn } from './timestamp-column.decorator.js';

@Entity('sessions')
@Check('"endedAt" >= "startedAt"')
@Check(`"durationMin" BETWEEN 1 AND ${MAX_SESSION_MINUTES}`)
@Check(`cardinality("themes") <= ${MAX_THEME_COUNT}`)
@Check(`cardinality("palette") <= ${MAX_SWATCH_COUNT}`)
@Check('abs("lat") <= 90 AND abs("lng") <= 180')
export class SessionEntity extends SyncedRecordEntity implements Session {
  @PrimaryColumn('uuid')
  id: string;

  @TimestampColumn()
  startedAt: string;

  @TimestampColumn()
  endedAt: string;

  @Column('integer')
  pausedSeconds: number;

  @Column('smallint')
  durationMin: number;

  @Column('smallint')
  utcOffsetMinutes: number;

  @Column('varchar', { length: MAX_SESSION_TITLE_LENGTH, nullable: true })
  title: string | null;

  @Column('enum', { enum: MEDIA })
  medium: Session['medium'];

  @Column('varchar', { length: MAX_THEME_LENGTH, array: true })
  themes: string[];

  @Column('text', { array: true })
  palette: string[];

  @Column('varchar', { length: MAX_SESSION_NOTES_LENGTH })
  notes: string;

  @Column('uuid', { nullable: true })
  spotId: string | null;

  @Column('enum', { enum: SESSION_SETTINGS })
  setting: Session['setting'];

  @Column('double precision', { nullable: true })
  lat: number | null;

  @Column('double precision', { nullable: true })
  lng: number | null;

  @Column('varchar', { length: MAX_SLUG_LENGTH, nullable: true })
  challengeId: string | null;
}
