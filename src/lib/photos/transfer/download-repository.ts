import { and, asc, desc, eq, isNotNull, isNull } from "drizzle-orm";
import type { PhotoSize } from "@/domain/records/photo";
import type { Database } from "@/lib/database/local-store";
import { photos } from "@/lib/database/schema/photos";
import { getPhotoPath, PATH_FIELDS } from "@/lib/photos/photo-paths";
import { isVisiblePhoto } from "./visible-photo-filter";

const isDownloadable = and(isNotNull(photos.storageKey), isVisiblePhoto);

/** Returns photo ids, newest first. */
export const listMissingThumbnails = async (db: Database): Promise<string[]> => {
  const rows = await db
    .select({ id: photos.id })
    .from(photos)
    .where(and(isNull(photos.thumbnailPath), isDownloadable))
    .orderBy(desc(photos.takenAt));
  return rows.map(({ id }) => id);
};

/** Returns the ids of the portfolio photos that have no full-size file, in portfolio order. */
export const listMissingPortfolioFiles = async (db: Database): Promise<string[]> => {
  const rows = await db
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.inPortfolio, true), isNull(photos.filePath), isDownloadable))
    .orderBy(asc(photos.portfolioOrder), asc(photos.id));
  return rows.map(({ id }) => id);
};

export const recordDownloads = async (
  db: Database,
  { userId, photoIds, size }: { userId: string; photoIds: string[]; size: PhotoSize },
): Promise<void> => {
  for (const photoId of photoIds) {
    await db
      .update(photos)
      .set({ [PATH_FIELDS[size]]: getPhotoPath(userId, photoId, size) })
      .where(eq(photos.id, photoId));
  }
};
