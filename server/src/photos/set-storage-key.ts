import { type EntityManager, IsNull } from 'typeorm';
import { buildRevisionUpdate } from '../sync/queries/allocate-revisions.js';
import { PhotoEntity } from '../sync/records/photo.entity.js';

/**
 * Sets the key and a new revision in one statement, which saves the three round trips of a transaction.
 * Returns false if the photo already has a key or its account is deleted.
 */
export const setStorageKey = async (
  { userId, id, storageKey, byteCount }: Pick<PhotoEntity, 'userId' | 'id' | 'storageKey' | 'byteCount'>,
  manager: EntityManager,
): Promise<boolean> => {
  const { affected } = await manager
    .createQueryBuilder()
    .addCommonTableExpression(buildRevisionUpdate(userId, 1, manager), 'owner')
    .update(PhotoEntity)
    .set({ storageKey, byteCount, revision: () => '(SELECT "syncRevision" FROM owner)' })
    .where({ userId, id, storageKey: IsNull() })
    .andWhere('EXISTS (SELECT FROM owner)')
    .execute();
  return affected === 1;
};
