import type { EntityManager } from 'typeorm';
import { RECORD_ENTITIES } from '../record-types.js';
import { RECORD_TYPES, type RecordType } from '../sync.schemas.js';

type RevisionRow = { recordType: RecordType; revision: number };

/** Returns the user's first `limit` revisions after `since`, in order, across all synced tables. */
export const findNextRevisions = (
  userId: string,
  { since, limit }: { since: number; limit: number },
  manager: EntityManager,
): Promise<RevisionRow[]> => {
  const tableQueries = RECORD_TYPES.map((recordType) => {
    const { tableName } = manager.getRepository(RECORD_ENTITIES[recordType]).metadata;
    return `(SELECT '${recordType}' AS "recordType", "revision" FROM "${tableName}"
      WHERE "userId" = $1 AND "revision" > $2 ORDER BY "revision" LIMIT $3)`;
  });
  return manager.query(`${tableQueries.join(' UNION ALL ')} ORDER BY "revision" LIMIT $3`, [userId, since, limit]);
};
