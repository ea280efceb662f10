import { getTableColumns, sql } from "drizzle-orm";
import difference from "lodash/difference";
import type { SyncedRecord } from "@/domain/records/synced-record";
import type { Changes, Photo } from "@/lib/api/generated/types.gen";
import type { Database } from "@/lib/database/local-store";
import { photos } from "@/lib/database/schema/photos";
import {
  getRecords,
  RECORD_TABLES,
  RECORD_TYPES,
  type RecordTable,
  UNPUSHED_COLUMN_NAMES,
} from "./record-tables";

// The records travel as one JSON parameter, so SQLite unpacks a page off the JavaScript thread.
const upsertRecords = async (
  db: Database,
  table: RecordTable,
  records: SyncedRecord[],
): Promise<void> => {
  const columnNames = difference(Object.keys(getTableColumns(table)), UNPUSHED_COLUMN_NAMES);
  const columns = columnNames.map((name) => sql.identifier(name));
  const values = columnNames.map((name) => sql`value ->> ${name}`);
  const assignments = columns.map((column) => sql`${column} = excluded.${column}`);
  // Without "where true", SQLite parses "on" as the start of a join constraint.
  await db.run(sql`insert into ${table} (${sql.join(columns, sql`, `)}, "isPending")
    select ${sql.join(values, sql`, `)}, false from json_each(${JSON.stringify(records)}) where true
    on conflict (id) do update set ${sql.join(assignments, sql`, `)} where not ${table.isPending}`);
};

/** A key that the server cleared means that it purged the file, so a local copy is uploaded again. */
const applyStorageKeys = async (db: Database, serverPhotos: Photo[]): Promise<void> => {
  const keysById = Object.fromEntries(serverPhotos.map(({ id, storageKey }) => [id, storageKey]));
  await db
    .update(photos)
    .set({
      storageKey: sql`server.value`,
      uploadState: sql`iif(server.value is null, 'pending', 'done')`,
    })
    .from(sql`json_each(${JSON.stringify(keysById)}) as server`)
    .where(sql`${photos.id} = server.key and ${photos.storageKey} is not server.value`);
};

/** Overwrites every record that is not pending. A pending photo takes only its `storageKey`. */
export const applyChanges = async (db: Database, changes: Changes): Promise<void> => {
  for (const recordType of RECORD_TYPES) {
    const records = getRecords(changes, recordType);
    if (records.length > 0) {
      await upsertRecords(db, RECORD_TABLES[recordType], records);
    }
  }
  if (changes.photos.length > 0) {
    await applyStorageKeys(db, changes.photos);
  }
};
