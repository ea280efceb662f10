import { HttpException, HttpStatus, Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { addHours } from 'date-fns/addHours';
import { DataSource, LessThanOrEqual, MoreThan } from 'typeorm';
import { type AttemptType, AuthAttemptEntity } from './entities/auth-attempt.entity.js';

const ATTEMPT_LIMITS: Record<AttemptType, { maxCount: number; windowHours: number; label: string }> = {
  codeRequest: { maxCount: 5, windowHours: 1, label: 'code requests' },
  codeCheck: { maxCount: 20, windowHours: 24, label: 'wrong codes' },
  passwordCheck: { maxCount: 20, windowHours: 24, label: 'wrong passwords' },
};

/**
 * Limits attempts per e-mail address across all instances. An attempt is recorded before it runs
 * and deleted afterwards if it should not count, so concurrent requests cannot exceed a limit.
 */
@Injectable()
export class AttemptLimitService {
  constructor(private readonly dataSource: DataSource) {}

  /** Returns the attempt's id, or throws a 429 when `email` has reached the limit for `type`. */
  recordAttempt(email: string, type: AttemptType): Promise<string> {
    const { maxCount, windowHours, label } = ATTEMPT_LIMITS[type];
    return this.dataSource.transaction(async (manager) => {
      // An address without an account has no row to lock.
      await manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [email]);
      const now = new Date();
      const attemptCount = await manager.countBy(AuthAttemptEntity, { email, type, expiresAt: MoreThan(now) });
      if (attemptCount >= maxCount) {
        throw new HttpException(
          `email has reached the limit of ${maxCount} ${label} in ${windowHours} h`,
          HttpStatus.TOO_MANY_REQUESTS,
        );
      }
      const attempt = await manager.save(AuthAttemptEntity, { email, type, expiresAt: addHours(now, windowHours) });
      return attempt.id;
    });
  }

  async deleteAttempt(attemptId: string): Promise<void> {
    await this.dataSource.manager.delete(AuthAttemptEntity, { id: attemptId });
  }

  @Cron(CronExpression.EVERY_HOUR, { name: 'deleteExpiredAttempts' })
  async deleteExpiredAttempts(): Promise<void> {
    await this.dataSource.manager.delete(AuthAttemptEntity, { expiresAt: LessThanOrEqual(new Date()) });
  }
}
