import { addMilliseconds } from "date-fns/addMilliseconds";
import {
  and,
  asc,
  eq,
  gt,
  inArray,
  isNotNull,
  isNull,
  lte,
  min,
  not,
  notInArray,
  or,
} from "drizzle-orm";
import type { UploadFailure } from "@/domain/records/photo";
import type { Timestamp } from "@/domain/records/synced-record";
import type { Database } from "@/lib/database/local-store";
import { photos } from "@/lib/database/schema/photos";
import { getRetryDelayMs, MAX_RETRY_DELAY_MS } from "./upload-failure";
import { isVisiblePhoto } from "./visible-photo-filter";

/** A photo with its upload bookkeeping. */
export type Upload = typeof photos.$inferSelect;

const NO_FAILURES = { uploadFailureCount: 0, uploadFailure: null, nextUploadAt: null };

// A photo without a file was added on another device, which uploads it.
const isLocalUpload = and(isNotNull(photos.filePath), isVisiblePhoto);
const isQueued = and(eq(photos.uploadState, "pending"), not(photos.isPending), isLocalUpload);
const isUploading = eq(photos.uploadState, "uploading");

/** Leaves out the photos whose record the server rejected. */
export const listUnfinishedUploads = (db: Database): Promise<Upload[]> =>
  db
    .select()
    .from(photos)
    .where(
      and(
        inArray(photos.uploadState, ["pending", "uploading", "failed"]),
        isNull(photos.syncError),
        isLocalUpload,
      ),
    )
    .orderBy(asc(photos.takenAt));

/** Marks the oldest photo that is due as uploading, and returns it. */
export const claimDueUpload = async (db: Database): Promise<Upload | null> => {
  const now = new Date();
  const isDue = or(
    isNull(photos.nextUploadAt),
    lte(photos.nextUploadAt, now.toISOString()),
    // The clock has moved back since the retry was scheduled.
    gt(photos.nextUploadAt, addMilliseconds(now, MAX_RETRY_DELAY_MS).toISOString()),
  );
  const [upload] = await db
    .select()
    .from(photos)
    .where(and(isQueued, isDue))
    .orderBy(asc(photos.takenAt))
    .limit(1);
  if (upload === undefined) {
    return null;
  }
  await db.update(photos).set({ uploadState: "uploading" }).where(eq(photos.id, upload.id));
  return upload;
};

export const findNextUploadAt = async (db: Database): Promise<Timestamp | null> => {
  const [row] = await db
    .select({ nextUploadAt: min(photos.nextUploadAt) })
    .from(photos)
    .where(isQueued);
  return row?.nextUploadAt ?? null;
};

/**
 * `storageKey` is left to the next pull. If it were set here, a pull answered just before the
 * upload would clear it again, which looks like a purge.
 */
export const completeUpload = async (db: Database, photoId: string): Promise<void> => {
  await db
    .update(photos)
    .set({ uploadState: "done", ...NO_FAILURES })
    .where(eq(photos.id, photoId));
};

export const failUpload = async (
  db: Database,
  upload: Upload,
  failure: UploadFailure,
): Promise<void> => {
  const failureCount = upload.uploadFailureCount + 1;
  const delayMs = getRetryDelayMs(failure, failureCount);
  await db
    .update(photos)
    .set({
      uploadState: delayMs === null ? "failed" : "pending",
      uploadFailure: failure,
      uploadFailureCount: failureCount,
      nextUploadAt: delayMs === null ? null : addMilliseconds(new Date(), delayMs).toISOString(),
    })
    // After a lost response, a pull can have marked the photo as done already.
    .where(and(eq(photos.id, upload.id), isUploading));
};

/** Returns a claimed photo to the queue without using one of its retries. */
export const releaseUpload = async (db: Database, photoId: string): Promise<void> => {
  await db
    .update(photos)
    .set({ uploadState: "pending" })
    .where(and(eq(photos.id, photoId), isUploading));
};

/** Releases the claims that a kill or a failed write has left behind. */
export const releaseInterruptedUploads = async (
  db: Database,
  activePhotoIds: string[] = [],
): Promise<void> => {
  const isInterrupted = and(isUploading, notInArray(photos.id, activePhotoIds));
  for (const { id } of await db.select({ id: photos.id }).from(photos).where(isInterrupted)) {
    await releaseUpload(db, id);
  }
};

export const clearRetryDelays = async (db: Database): Promise<void> => {
  await db.update(photos).set({ nextUploadAt: null }).where(eq(photos.uploadState, "pending"));
};

/** Gives failed photos a new set of retries. Without `photoIds`, it applies to all of them. */
export const requeueFailedUploads = async (db: Database, photoIds?: string[]): Promise<void> => {
  await db
    .update(photos)
    .set({ uploadState: "pending", ...NO_FAILURES })
    .where(and(eq(photos.uploadState, "failed"), photoIds && inArray(photos.id, photoIds)));
};
