import { Column, Entity, PrimaryColumn } from 'typeorm';

/** An address has one code at a time: a new code replaces the previous one. */
@Entity('sign_in_codes')
export class SignInCodeEntity {
  @PrimaryColumn('text')
  email: string;

  @Column('text')
  codeHash: string;

  @Column('smallint')
  attemptCount: number;

  @Column('timestamptz')
  expiresAt: Date;
}
