import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';

const ATTEMPT_TYPES = ['codeRequest', 'codeCheck', 'passwordCheck'] as const;

export type AttemptType = (typeof ATTEMPT_TYPES)[number];

@Entity('auth_attempts')
@Index(['email', 'type', 'expiresAt'])
export class AuthAttemptEntity {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('text')
  email: string;

  @Column('enum', { enum: ATTEMPT_TYPES })
  type: AttemptType;

  /** When the attempt stops counting towards its limit. */
  @Column('timestamptz')
  expiresAt: Date;
}
