import { type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import type { Timestamp } from "@/domain/records/synced-record";

type InsertSyncFields = { updatedAt: Timestamp; deleted: false; isPending: true };

type UpdateSyncFields = { updatedAt: SQL<Timestamp>; isPending: true; syncError: null };

/** Spread into every local insert of a synced record. */
export const buildInsertSyncFields = (): InsertSyncFields => ({
  updatedAt: new Date().toISOString(),
  deleted: false,
  isPending: true,
});

/**
 * Spread into every local update of a synced record. `updatedAt` becomes the later of now and its
 * previous value plus 1 ms, so an edit beats the version that it replaces even on a slow clock.
 */
export const buildUpdateSyncFields = (table: { updatedAt: SQLiteColumn }): UpdateSyncFields => ({
  updatedAt: sql`max(${new Date().toISOString()}, strftime('%Y-%m-%dT%H:%M:%fZ', ${table.updatedAt}, '+0.001 seconds'))`,
  isPending: true,
  syncError: null,
});
