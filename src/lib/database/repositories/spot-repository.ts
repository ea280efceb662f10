import { desc, eq } from "drizzle-orm";
import type { Spot } from "@/domain/records/spot";
import type { NewRecord, RecordPatch } from "@/domain/records/synced-record";
import type { Database } from "@/lib/database/local-store";
import { spots } from "@/lib/database/schema/spots";
import { buildInsertSyncFields, buildUpdateSyncFields } from "@/lib/database/sync-fields";

/** Returns every saved spot, newest first. */
export const listSpots = (db: Database): Promise<Spot[]> =>
  db.select().from(spots).where(eq(spots.deleted, false)).orderBy(desc(spots.createdAt));

export const insertSpot = async (db: Database, spot: NewRecord<Spot>): Promise<void> => {
  await db.insert(spots).values({ ...spot, ...buildInsertSyncFields() });
};

export const updateSpot = async (
  db: Database,
  spotId: string,
  patch: RecordPatch<Spot>,
): Promise<void> => {
  await db
    .update(spots)
    .set({ ...patch, ...buildUpdateSyncFields(spots) })
    .where(eq(spots.id, spotId));
};

export const deleteSpot = async (db: Database, spotId: string): Promise<void> => {
  await db
    .update(spots)
    .set({ deleted: true, ...buildUpdateSyncFields(spots) })
    .where(eq(spots.id, spotId));
};
