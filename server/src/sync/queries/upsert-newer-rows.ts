import type { EntityManager } from 'typeorm';
import { PUSHED_RECORD_SCHEMAS, RECORD_ENTITIES } from '../record-types.js';
import type { SyncedRecordEntity } from '../records/synced-record.entity.js';
import type { RecordType } from '../sync.schemas.js';

/** Writes each row that is new or has a later `updatedAt` than the stored one, and returns the written ids. */
export const upsertNewerRows = async (
  recordType: RecordType,
  rows: SyncedRecordEntity[],
  manager: EntityManager,
): Promise<Set<string>> => {
  const entity = RECORD_ENTITIES[recordType];
  const { tableName } = manager.getRepository(entity).metadata;
  const pushedColumns = Object.keys(PUSHED_RECORD_SCHEMAS[recordType].shape);
  const { raw: writtenRows }: { raw: { id: string }[] } = await manager
    .createQueryBuilder()
    .insert()
    .into(entity)
    .values(rows)
    .orUpdate([...pushedColumns, 'revision', 'receivedAt'], ['userId', 'id'], {
      overwriteCondition: { where: `"${tableName}"."updatedAt" < EXCLUDED."updatedAt"` },
    })
    .returning('id')
    .updateEntity(false)
    .execute();
  return new Set(writtenRows.map(({ id }) => id));
};
