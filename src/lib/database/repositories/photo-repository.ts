import { and, asc, eq, inArray, min } from "drizzle-orm";
import groupBy from "lodash/groupBy";
import mapValues from "lodash/mapValues";
import {
  calculateMovedKeys,
  createKeyAfter,
  createKeyBefore,
  type ItemMove,
} from "@/domain/ordering/order-keys";
import { selectCoverPhoto } from "@/domain/photos/cover-photo";
import type { LocalPhoto, Photo } from "@/domain/records/photo";
import type { NewRecord, RecordPatch } from "@/domain/records/synced-record";
import type { Database } from "@/lib/database/local-store";
import { photos } from "@/lib/database/schema/photos";
import { buildInsertSyncFields, buildUpdateSyncFields } from "@/lib/database/sync-fields";

/** The part of a photo that its pixels determine. Both files are on this device. */
export type StoredImage = Pick<Photo, "id" | "width" | "height"> & {
  filePath: string;
  thumbnailPath: string;
};

const NOT_UPLOADED = { storageKey: null, uploadState: "pending" } as const;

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

/** Adds a photo at the end of its session. */
export const appendPhoto = async (
  db: Database,
  photo: StoredImage & Pick<Photo, "sessionId" | "takenAt" | "photoType">,
): Promise<void> => {
  const sessionPhotos = await listSessionPhotos(db, [photo.sessionId]);
  await insertPhoto(db, {
    ...photo,
    ...NOT_UPLOADED,
    sessionOrder: createKeyAfter(sessionPhotos.at(-1)?.sessionOrder ?? null),
    inPortfolio: false,
    portfolioOrder: null,
    artworkTitle: null,
    artworkSurface: null,
    artworkDimensions: null,
    collectionIds: [],
  });
};

/** A photo's bytes never change, so an edit is a new photo that takes the original's details. */
export const replacePhoto = async (
  db: Database,
  originalId: string,
  image: StoredImage,
): Promise<void> => {
  const [details] = await db
    .select({
      sessionId: photos.sessionId,
      takenAt: photos.takenAt,
      photoType: photos.photoType,
      sessionOrder: photos.sessionOrder,
      inPortfolio: photos.inPortfolio,
      portfolioOrder: photos.portfolioOrder,
      artworkTitle: photos.artworkTitle,
      artworkSurface: photos.artworkSurface,
      artworkDimensions: photos.artworkDimensions,
      collectionIds: photos.collectionIds,
    })
    .from(photos)
    .where(and(eq(photos.id, originalId), isLive));
  if (details === undefined) {
    throw new Error(`originalId ${originalId} is deleted or does not exist`);
  }
  await insertPhoto(db, { ...details, ...image, ...NOT_UPLOADED });
  await deletePhoto(db, originalId);
};

export const moveSessionPhoto = async (
  db: Database,
  sessionId: string,
  move: ItemMove,
): Promise<void> => {
  const sessionPhotos = await listSessionPhotos(db, [sessionId]);
  const items = sessionPhotos.map(({ id, sessionOrder }) => ({ id, orderKey: sessionOrder }));
  for (const { id, orderKey } of calculateMovedKeys(items, move)) {
    await updatePhoto(db, id, { sessionOrder: orderKey });
  }
};

/** A starred photo comes first in the portfolio. Unstarring keeps its order key and its details. */
export const setPhotoStarred = async (
  db: Database,
  photoId: string,
  isStarred: boolean,
): Promise<void> => {
  if (!isStarred) {
    await updatePhoto(db, photoId, { inPortfolio: false });
    return;
  }
  const [first] = await db
    .select({ orderKey: min(photos.portfolioOrder) })
    .from(photos)
    .where(eq(photos.inPortfolio, true));
  const portfolioOrder = createKeyBefore(first?.orderKey ?? null);
  await updatePhoto(db, photoId, { inPortfolio: true, portfolioOrder });
};
