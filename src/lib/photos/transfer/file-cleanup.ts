import { subDays } from "date-fns/subDays";
import { and, eq, inArray, isNotNull, lte, or } from "drizzle-orm";
import type { LocalPhoto } from "@/domain/records/photo";
import type { Database } from "@/lib/database/local-store";
import { photos } from "@/lib/database/schema/photos";
import { sessions } from "@/lib/database/schema/sessions";
import type { SyncContext } from "@/lib/sync/sync-context";

const RETENTION_DAYS = 30;

/** A tombstone's `updatedAt` is the time of the deletion. */
const listExpiredPhotos = (db: Database): Promise<LocalPhoto[]> => {
  const cutoff = subDays(new Date(), RETENTION_DAYS).toISOString();
  const expiredSessionIds = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.deleted, true), lte(sessions.updatedAt, cutoff)));
  const isExpired = or(
    and(eq(photos.deleted, true), lte(photos.updatedAt, cutoff)),
    inArray(photos.sessionId, expiredSessionIds),
  );
  const hasFiles = or(isNotNull(photos.filePath), isNotNull(photos.thumbnailPath));
  return db.select().from(photos).where(and(isExpired, hasFiles));
};

/** Deletes the files of each photo that was deleted, or whose session was, 30 days ago. */
export const deleteExpiredPhotoFiles = async ({ store, files }: SyncContext): Promise<void> => {
  for (const { id, filePath, thumbnailPath } of await store.read(listExpiredPhotos)) {
    const paths = [filePath, thumbnailPath].filter((path) => path !== null);
    await Promise.all(paths.map((path) => files.deleteFile(path)));
    await store.write(
      (db) =>
        db.update(photos).set({ filePath: null, thumbnailPath: null }).where(eq(photos.id, id)),
      "background",
    );
  }
};
