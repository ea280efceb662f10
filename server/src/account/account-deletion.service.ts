import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { subHours } from 'date-fns/subHours';
import { DataSource, LessThanOrEqual } from 'typeorm';
import { AuthAttemptEntity } from '../auth/entities/auth-attempt.entity.js';
import { SignInCodeEntity } from '../auth/entities/sign-in-code.entity.js';
import { TokenService } from '../auth/token.service.js';
import { getUserPrefix } from '../photos/storage-keys.js';
import { ObjectStorage } from '../storage/object-storage.js';
import { UserEntity } from '../users/user.entity.js';
import { UsersService } from '../users/users.service.js';
import { PhotoArchiveEntity } from './photo-archive.entity.js';

// An upload that was authenticated just before the deletion can still write objects; the purge has to follow it.
const PURGE_DELAY_HOURS = 1;

@Injectable()
export class AccountDeletionService {
  private readonly logger = new Logger(AccountDeletionService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly storage: ObjectStorage,
    private readonly tokenService: TokenService,
    private readonly usersService: UsersService,
  ) {}

  /** Ends all access to the account and frees its address. `purgeDeletedAccounts` removes the data. */
  deleteAccount(userId: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const { email } = await this.usersService.getUser(userId, manager);
      await manager.delete(SignInCodeEntity, { email });
      await manager.delete(AuthAttemptEntity, { email });
      await manager.update(UserEntity, { id: userId }, { email: null, passwordHash: null, deletedAt: new Date() });
      await manager.delete(PhotoArchiveEntity, { userId });
      await this.tokenService.detachTokens(userId, manager);
    });
  }

  @Cron(CronExpression.EVERY_HOUR, { name: 'purgeDeletedAccounts', waitForCompletion: true })
  async purgeDeletedAccounts(): Promise<void> {
    const cutoff = subHours(new Date(), PURGE_DELAY_HOURS);
    for (const { id } of await this.dataSource.manager.findBy(UserEntity, { deletedAt: LessThanOrEqual(cutoff) })) {
      try {
        // The user's row is deleted last, so the next run retries an interrupted purge. Its records cascade.
        await this.storage.deleteObjects(getUserPrefix(id));
        await this.dataSource.manager.delete(UserEntity, { id });
      } catch (error) {
        this.logger.error({ err: error, userId: id }, 'account purge failed');
      }
    }
  }
}
