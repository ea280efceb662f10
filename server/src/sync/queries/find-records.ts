import type { EntityManager, FindOptionsWhere } from 'typeorm';
import type { SyncedRecordEntity } from '../records/synced-record.entity.js';

/** Returns the matching rows as the API's records, in revision order. */
export const findRecords = async <T extends SyncedRecordEntity>(
  entity: new () => T,
  where: FindOptionsWhere<SyncedRecordEntity> & { userId: string },
  manager: EntityManager,
): Promise<Omit<T, 'userId'>[]> => {
  const rows = await manager.createQueryBuilder(entity, 'record').where(where).orderBy('record.revision').getMany();
  return rows.map(({ userId: _userId, ...record }) => record);
};
