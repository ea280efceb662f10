import { eq, type SQL, sql } from "drizzle-orm";
import type { SyncedRecord } from "@/domain/records/synced-record";
import type { PushedChanges, RecordType } from "@/lib/api/generated/types.gen";
import { achievements } from "@/lib/database/schema/achievements";
import { collections } from "@/lib/database/schema/collections";
import { completions } from "@/lib/database/schema/completions";
import { goals } from "@/lib/database/schema/goals";
import { photos } from "@/lib/database/schema/photos";
import { profiles } from "@/lib/database/schema/profiles";
import { sessions } from "@/lib/database/schema/sessions";
import { spots } from "@/lib/database/schema/spots";

export const RECORD_TABLES = {
  profile: profiles,
  sessions,
  photos,
  spots,
  goals,
  collections,
  completions,
  achievements,
} satisfies Record<RecordType, unknown>;

export type RecordTable = (typeof RECORD_TABLES)[RecordType];

export const RECORD_TYPES = Object.keys(RECORD_TABLES) as RecordType[];

/** The columns that a push omits. All but `storageKey` exist only on the device. */
export const UNPUSHED_COLUMN_NAMES = [
  "isPending",
  "syncError",
  "storageKey",
  "filePath",
  "thumbnailPath",
  "uploadState",
  "uploadFailureCount",
  "uploadFailure",
  "nextUploadAt",
] as const;

export const getRecords = (changes: PushedChanges, recordType: RecordType): SyncedRecord[] =>
  [changes[recordType] ?? []].flat();

const hasSavedSession = sql`exists (select 1 from ${sessions} where ${sessions.id} = ${photos.sessionId})`;

/** Matches the rows that the server has not acknowledged, except the photos of a session draft. */
export const buildPendingFilter = (table: RecordTable): SQL => {
  const isPending = eq(table.isPending, true);
  return table === photos ? sql`${isPending} and ${hasSavedSession}` : isPending;
};
