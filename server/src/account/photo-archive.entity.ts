import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { UserEntity } from '../users/user.entity.js';

/** One download link of an export. The ZIP file is generated for each download and never stored. */
@Entity('photo_archives')
export class PhotoArchiveEntity {
  @PrimaryColumn('text')
  tokenHash: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  @Index()
  userId: string;

  @Column('text')
  fileName: string;

  @Column('uuid', { array: true })
  photoIds: string[];

  @Column('timestamptz')
  expiresAt: Date;
}
