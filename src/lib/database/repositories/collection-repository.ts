import { asc, eq } from "drizzle-orm";
import type { Collection } from "@/domain/records/collection";
import type { NewRecord } from "@/domain/records/synced-record";
import type { Database } from "@/lib/database/local-store";
import { collections } from "@/lib/database/schema/collections";
import { buildInsertSyncFields, buildUpdateSyncFields } from "@/lib/database/sync-fields";

/** Returns every collection, oldest first. */
export const listCollections = (db: Database): Promise<Collection[]> =>
  db
    .select()
    .from(collections)
    .where(eq(collections.deleted, false))
    .orderBy(asc(collections.createdAt), asc(collections.name));

export const insertCollection = async (
  db: Database,
  collection: NewRecord<Collection>,
): Promise<void> => {
  await db.insert(collections).values({ ...collection, ...buildInsertSyncFields() });
};

export const renameCollection = async (
  db: Database,
  { id, name }: Pick<Collection, "id" | "name">,
): Promise<void> => {
  await db
    .update(collections)
    .set({ name, ...buildUpdateSyncFields(collections) })
    .where(eq(collections.id, id));
};

/** Its id stays in the photos' `collectionIds`, so the delete cannot overwrite an edit of a photo. */
export const deleteCollection = async (db: Database, collectionId: string): Promise<void> => {
  await db
    .update(collections)
    .set({ deleted: true, ...buildUpdateSyncFields(collections) })
    .where(eq(collections.id, collectionId));
};
