import { UnauthorizedException } from '@nestjs/common';
import { type EntityManager, IsNull } from 'typeorm';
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
    throw new UnauthorizedException(`user ${userId} is deleted`);
  }
  return user.syncRevision - count + 1;
};
