import { Check, Column, CreateDateColumn, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';

@Entity('users')
@Check('("email" IS NULL) = ("deletedAt" IS NOT NULL)')
export class UserEntity {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  /** Null after deletion, so that the address can create a new account before the purge. */
  @Column('text', { nullable: true, unique: true })
  email: string | null;

  @Column('text', { nullable: true })
  passwordHash: string | null;

  @Column('timestamptz', { nullable: true })
  premiumUntil: Date | null;

  @Column('text', { nullable: true })
  premiumSource: string | null;

  /** The last revision allocated to a record of this user. */
  @Column('integer', { default: 0 })
  syncRevision: number;

  @CreateDateColumn({ type: 'timestamptz' })
  createdAt: Date;

  @Column('timestamptz', { nullable: true })
  @Index({ where: '"deletedAt" IS NOT NULL' })
  deletedAt: Date | null;
}
