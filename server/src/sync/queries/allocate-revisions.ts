import { type EntityManager, IsNull } from 'typeorm';
import { AccountDeletedException } from '../../users/account-deleted.exception.js';
import { UserEntity } from '../../users/user.entity.js';

/**
 * Allocates `count` consecutive revisions and returns the first. The user's row stays locked until
 * the transaction of `manager` ends, so revisions commit in order and no pull can skip one.
 */
export const allocateRevisions = async (userId: string, count: number, manager: EntityManager): Promise<number> => {
  const { raw: rows }: { raw: { syncRevision: number }[] } = await manager
    .createQueryBuilder()
    .update(UserEntity)
    .set({ syncRevision: () => '"syncRevision" + :count' })
    .where({ id: userId, deletedAt: IsNull() })
    .setParameters({ count })
    .returning(['syncRevision'])
    .execute();
  const [user] = rows;
  if (!user) {
    throw new AccountDeletedException();
  }
  return user.syncRevision - count + 1;
};
