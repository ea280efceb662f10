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
  const { tableName, columns } = manager.getRepository(entity).metadata;
  const updatedColumns = [...Object.keys(PUSHED_RECORD_SCHEMAS[recordType].shape), 'revision', 'receivedAt'];
  // TypeORM lists the inserted columns in the entity's order, which the SELECT has to match.
  const insertedColumns = columns
    .map(({ databaseName }) => databaseName)
    .filter((column) => column === 'userId' || updatedColumns.includes(column));
  // One JSON parameter: TypeORM takes longer to bind a parameter for each value than PostgreSQL takes to write them.
  const pushedRows = manager
    .createQueryBuilder()
    .select(insertedColumns.map((column) => `"${column}"`))
    .from(`(SELECT * FROM json_populate_recordset(NULL::"${tableName}", :rowsJson))`, 'pushed')
    .setParameter('rowsJson', JSON.stringify(rows));
  const { raw: writtenRows }: { raw: { id: string }[] } = await manager
    .createQueryBuilder()
    .insert()
    .into(entity, insertedColumns)
    .valuesFromSelect(pushedRows)
    .orUpdate(updatedColumns, ['userId', 'id'], {
      overwriteCondition: { where: `"${tableName}"."updatedAt" < EXCLUDED."updatedAt"` },
    })
    .returning('id')
    .updateEntity(false)
    .execute();
  return new Set(writtenRows.map(({ id }) => id));
};
