import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { findRecords } from '../sync/queries/find-records.js';
import { ProfileEntity } from '../sync/records/profile.entity.js';
import { AccountDeletedException } from './account-deleted.exception.js';
import { UserEntity } from './user.entity.js';
import type { User } from './user.schema.js';

@Injectable()
export class UsersService {
  /** The upsert locks the user's row until the transaction of `manager` ends. */
  async findOrCreateUserId(email: string, manager: EntityManager): Promise<string> {
    await manager.upsert(UserEntity, { email }, ['email']);
    const { id } = await manager.findOneByOrFail(UserEntity, { email });
    return id;
  }

  async getUser(userId: string, manager: EntityManager): Promise<User> {
    const user = await manager.findOneBy(UserEntity, { id: userId });
    if (!user?.email) {
      throw new AccountDeletedException();
    }
    const [profile = null] = await findRecords(ProfileEntity, { userId }, manager);
    return {
      id: user.id,
      email: user.email,
      createdAt: user.createdAt.toISOString(),
      premiumUntil: user.premiumUntil?.toISOString() ?? null,
      hasPassword: user.passwordHash !== null,
      profile,
    };
  }
}
