import { and, eq, isNotNull, isNull, type SQL, sql } from "drizzle-orm";
import omit from "lodash/omit";
import type { SyncedRecord } from "@/domain/records/synced-record";
import type { PushedChanges, PushResult } from "@/lib/api/generated/types.gen";
import type { Database } from "@/lib/database/local-store";
import { applyChanges } from "./apply-changes";
import {
  buildPendingFilter,
  getRecords,
  RECORD_TABLES,
  RECORD_TYPES,
  type RecordTable,
  UNPUSHED_COLUMN_NAMES,
} from "./record-tables";

const MAX_PUSH_RECORD_COUNT = 500;

type PushedRecord<Row> = Omit<Row, (typeof UNPUSHED_COLUMN_NAMES)[number]>;

const buildPushFilter = (table: RecordTable): SQL | undefined =>
  and(buildPendingFilter(table), isNull(table.syncError));

/** Returns the next push, or null when there is nothing to push. */
export const readPendingChanges = async (db: Database): Promise<PushedChanges | null> => {
  let recordCount = 0;
  const takeRecords = async <Row extends SyncedRecord>(query: {
    limit: (rowCount: number) => PromiseLike<Row[]>;
  }): Promise<PushedRecord<Row>[]> => {
    const rows = await query.limit(MAX_PUSH_RECORD_COUNT - recordCount);
    recordCount += rows.length;
    return rows.map((row) => omit(row, ...UNPUSHED_COLUMN_NAMES));
  };

  const { profile, sessions, photos, spots, goals, collections, completions, achievements } =
    RECORD_TABLES;
  const query = db.select();
  const changes: Required<PushedChanges> = {
    profile: (await takeRecords(query.from(profile).where(buildPushFilter(profile))))[0] ?? null,
    sessions: await takeRecords(query.from(sessions).where(buildPushFilter(sessions))),
    photos: await takeRecords(query.from(photos).where(buildPushFilter(photos))),
    spots: await takeRecords(query.from(spots).where(buildPushFilter(spots))),
    goals: await takeRecords(query.from(goals).where(buildPushFilter(goals))),
    collections: await takeRecords(query.from(collections).where(buildPushFilter(collections))),
    completions: await takeRecords(query.from(completions).where(buildPushFilter(completions))),
    achievements: await takeRecords(query.from(achievements).where(buildPushFilter(achievements))),
  };
  return recordCount === 0 ? null : changes;
};

/** Every local write raises `updatedAt`, so an equal value means that the row has not changed. */
const buildUnchangedFilter = (table: RecordTable, records: SyncedRecord[]): SQL => {
  const versionsJson = JSON.stringify(records.map(({ id, updatedAt }) => [id, updatedAt]));
  return sql`(${table.id}, ${table.updatedAt}) in (select value ->> 0, value ->> 1 from json_each(${versionsJson}))`;
};

/** A record that changed after `pushed` was read stays pending, and goes in the next push. */
export const applyPushResult = async (
  db: Database,
  pushed: PushedChanges,
  result: PushResult,
): Promise<void> => {
  for (const recordType of RECORD_TYPES) {
    const records = getRecords(pushed, recordType);
    if (records.length === 0) {
      continue;
    }
    const table = RECORD_TABLES[recordType];
    const isUnchanged = buildUnchangedFilter(table, records);
    const rejections = result.rejected.filter((rejection) => rejection.recordType === recordType);
    for (const { id, reason } of rejections) {
      await db
        .update(table)
        .set({ syncError: reason })
        .where(and(eq(table.id, id), isUnchanged));
    }
    await db
      .update(table)
      .set({ isPending: false })
      .where(and(isUnchanged, isNull(table.syncError)));
  }
  await applyChanges(db, result.changes);
};

/** Makes every rejected record part of the next push. */
export const clearRejections = async (db: Database): Promise<void> => {
  for (const table of Object.values(RECORD_TABLES)) {
    const isRejected = and(eq(table.isPending, true), isNotNull(table.syncError));
    // An update that matches no row would still invalidate every query on the table.
    const rejectedRows = await db.select({ id: table.id }).from(table).where(isRejected).limit(1);
    if (rejectedRows.length > 0) {
      await db.update(table).set({ syncError: null }).where(isRejected);
    }
  }
};
