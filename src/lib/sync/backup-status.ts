import type { Timestamp } from "@/domain/records/synced-record";
import { ApiError, NetworkError } from "@/lib/api/api-error";
import type { Database } from "@/lib/database/local-store";
import { readDeviceValue } from "@/lib/database/repositories/device-value-repository";
import { LAST_BACKUP_AT, PULL_CHECKPOINT } from "./sync-values";
import { countUnsyncedRecords, readUnsyncedRecords, type UnsyncedCounts } from "./unsynced-records";

/** "waiting" resumes automatically; "failed" needs the user. */
type BackupState = "backedUp" | "backingUp" | "restoring" | "waiting" | "failed";

export type SyncFailure = "offline" | "server" | "storage";

export type BackupProgress = UnsyncedCounts & {
  lastBackupAt: Timestamp | null;
  isRestored: boolean;
  /** Every waiting file has failed, and none is due for its retry. */
  areUploadsDelayed: boolean;
};

export type BackupStatus = UnsyncedCounts & {
  state: BackupState;
  lastBackupAt: Timestamp | null;
  /** This device's first pull is under way, so an empty list may still fill. */
  isRestoring: boolean;
  syncFailure: SyncFailure | null;
};

export const readBackupProgress = async (db: Database): Promise<BackupProgress> => {
  const records = await readUnsyncedRecords(db);
  const { waitingUploads } = records;
  return {
    ...countUnsyncedRecords(records),
    lastBackupAt: await readDeviceValue(db, LAST_BACKUP_AT),
    isRestored: (await readDeviceValue(db, PULL_CHECKPOINT)).isRestored,
    areUploadsDelayed:
      waitingUploads.length > 0 &&
      waitingUploads.every(
        (upload) => upload.uploadState === "pending" && upload.nextUploadAt !== null,
      ),
  };
};

/** `error` is what the last sync threw, or null. */
export const getSyncFailure = (isOnline: boolean, error: unknown): SyncFailure | null => {
  if (!isOnline) {
    return "offline";
  }
  if (error === null) {
    return null;
  }
  return error instanceof ApiError || error instanceof NetworkError ? "server" : "storage";
};

const getBackupState = (progress: BackupProgress, isSyncFailing: boolean): BackupState => {
  if (progress.failedCount > 0) {
    return "failed";
  }
  if (progress.isRestored && progress.unsyncedCount === 0) {
    return "backedUp";
  }
  if (isSyncFailing || progress.areUploadsDelayed) {
    return "waiting";
  }
  return progress.isRestored ? "backingUp" : "restoring";
};

export const getBackupStatus = (
  progress: BackupProgress,
  syncFailure: SyncFailure | null,
): BackupStatus => ({
  state: getBackupState(progress, syncFailure !== null),
  unsyncedCount: progress.unsyncedCount,
  failedCount: progress.failedCount,
  lastBackupAt: progress.lastBackupAt,
  isRestoring: !progress.isRestored && syncFailure === null,
  syncFailure,
});
