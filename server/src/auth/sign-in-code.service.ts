import { randomInt } from 'node:crypto';
import { Injectable, UnauthorizedException } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { addMinutes } from 'date-fns/addMinutes';
import { DataSource, type EntityManager, LessThan, LessThanOrEqual, MoreThan } from 'typeorm';
import { type MailMessage, MailService } from '../mail/mail.service.js';
import { AttemptLimitService } from './attempt-limit.service.js';
import { CODE_LENGTH } from './auth.schemas.js';
import { SignInCodeEntity } from './entities/sign-in-code.entity.js';
import { hashSecret, verifySecret } from './secret-hash.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
const INVALID_CODE_MESSAGE = 'code is invalid or expired';

type VerifiedCode = Pick<SignInCodeEntity, 'email' | 'codeHash'>;

const generateCode = (): string => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

const buildCodeMessage = (email: string, code: string): MailMessage => ({
  to: email,
  subject: `${code} is your Pochade code`,
  text: [
    `Your Pochade code is ${code}.`,
    `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. It works once.`,
    "If you didn't ask for it, you can ignore this e-mail.",
  ].join('\n\n'),
});

@Injectable()
export class SignInCodeService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly attemptLimitService: AttemptLimitService,
    private readonly mailService: MailService,
  ) {}

  /** An SMTP failure leaves the previous code valid and does not count towards the hourly limit. */
  async sendCode(email: string): Promise<void> {
    const attemptId = await this.attemptLimitService.recordAttempt(email, 'codeRequest');
    const code = generateCode();
    const codeHash = await hashSecret(code);
    try {
      await this.mailService.sendMessage(buildCodeMessage(email, code));
    } catch (error) {
      await this.attemptLimitService.deleteAttempt(attemptId);
      throw error;
    }
    const expiresAt = addMinutes(new Date(), CODE_LIFETIME_MINUTES);
    await this.dataSource.manager.upsert(SignInCodeEntity, { email, codeHash, attemptCount: 0, expiresAt }, ['email']);
  }

  /** Uses one of the code's attempts, and throws a 401 unless `code` matches. */
  async verifyCode(email: string, code: string): Promise<VerifiedCode> {
    const attemptId = await this.attemptLimitService.recordAttempt(email, 'codeCheck');
    const codeHash = await this.reserveCodeAttempt(email);
    if (codeHash === null || !(await verifySecret(codeHash, code))) {
      throw new UnauthorizedException(INVALID_CODE_MESSAGE);
    }
    await this.attemptLimitService.deleteAttempt(attemptId);
    return { email, codeHash };
  }

  /** Throws a 401 when a concurrent request consumed the code first. */
  async consumeCode(verifiedCode: VerifiedCode, manager: EntityManager): Promise<void> {
    const { affected } = await manager.delete(SignInCodeEntity, verifiedCode);
    if (affected === 0) {
      throw new UnauthorizedException(INVALID_CODE_MESSAGE);
    }
  }

  @Cron(CronExpression.EVERY_HOUR, { name: 'deleteExpiredCodes' })
  async deleteExpiredCodes(): Promise<void> {
    await this.dataSource.manager.delete(SignInCodeEntity, { expiresAt: LessThanOrEqual(new Date()) });
  }

  /** Returns the code's hash, or null when `email` has no unexpired code with an attempt left. */
  private async reserveCodeAttempt(email: string): Promise<string | null> {
    const { raw: rows }: { raw: { codeHash: string }[] } = await this.dataSource
      .createQueryBuilder()
      .update(SignInCodeEntity)
      .set({ attemptCount: () => '"attemptCount" + 1' })
      .where({ email, attemptCount: LessThan(MAX_ATTEMPTS_PER_CODE), expiresAt: MoreThan(new Date()) })
      .returning(['codeHash'])
      .execute();
    return rows[0]?.codeHash ?? null;
  }
}
