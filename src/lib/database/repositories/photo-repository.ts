import { and, asc, eq, inArray } from "drizzle-orm";
import groupBy from "lodash/groupBy";
import mapValues from "lodash/mapValues";
import { selectCoverPhoto } from "@/domain/photos/cover-photo";
import type { LocalPhoto, Photo } from "@/domain/records/photo";
import type { NewRecord, RecordPatch } from "@/domain/records/synced-record";
import type { Database } from "@/lib/database/local-store";
import { photos } from "@/lib/database/schema/photos";
import { buildInsertSyncFields, buildUpdateSyncFields } from "@/lib/database/sync-fields";

const isLive = eq(photos.deleted, false);

export const findPhoto = async (db: Database, photoId: string): Promise<LocalPhoto | null> => {
  const [photo] = await db
    .select()
    .from(photos)
    .where(and(eq(photos.id, photoId), isLive));
  return photo ?? null;
};

export const listSessionPhotos = (db: Database, sessionIds: string[]): Promise<LocalPhoto[]> =>
  db
    .select()
    .from(photos)
    .where(and(inArray(photos.sessionId, sessionIds), isLive))
    .orderBy(asc(photos.sessionOrder), asc(photos.id));

/** Returns the cover of each session that has a photo, keyed by session id. */
export const findCoverPhotos = async (
  db: Database,
  sessionIds: string[],
): Promise<Record<string, LocalPhoto | undefined>> => {
  const sessionPhotos = await listSessionPhotos(db, sessionIds);
  return mapValues(groupBy(sessionPhotos, "sessionId"), (group) => selectCoverPhoto(group));
};

export const insertPhoto = async (db: Database, photo: NewRecord<LocalPhoto>): Promise<void> => {
  await db.insert(photos).values({ ...photo, ...buildInsertSyncFields() });
};

export const updatePhoto = async (
  db: Database,
  photoId: string,
  patch: RecordPatch<Omit<Photo, "storageKey">>,
): Promise<void> => {
  await db
    .update(photos)
    .set({ ...patch, ...buildUpdateSyncFields(photos) })
    .where(eq(photos.id, photoId));
};

export const deletePhoto = async (db: Database, photoId: string): Promise<void> => {
  await db
    .update(photos)
    .set({ deleted: true, ...buildUpdateSyncFields(photos) })
    .where(eq(photos.id, photoId));
};
