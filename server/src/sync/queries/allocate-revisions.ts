import { type EntityManager, IsNull, type UpdateQueryBuilder } from 'typeorm';
import { AccountDeletedException } from '../../users/account-deleted.exception.js';
import { UserEntity } from '../../users/user.entity.js';

/**
 * Adds `count` to the user's `syncRevision` and returns that column. The user's row stays locked until
 * the transaction ends, so revisions commit in order and no pull can skip one.
 */
export const buildRevisionUpdate = (
  userId: string,
  count: number,
  manager: EntityManager,
): UpdateQueryBuilder<UserEntity> =>
  manager
    .createQueryBuilder()
    .update(UserEntity)
    .set({ syncRevision: () => '"syncRevision" + :count' })
    .where({ id: userId, deletedAt: IsNull() })
    .setParameters({ count })
    .returning(['syncRevision']);

/** Allocates `count` consecutive revisions in the transaction of `manager`, and returns the first. */
export const allocateRevisions = async (userId: string, count: number, manager: EntityManager): Promise<number> => {
  const { raw: rows }: { raw: { syncRevision: number }[] } = await buildRevisionUpdate(
    userId,
    count,
    manager,
  ).execute();
  const [user] = rows;
  if (!user) {
    throw new AccountDeletedException();
  }
  return user.syncRevision - count + 1;
};
