import { isToday } from "date-fns/isToday";
import { deleteExpiredPhotoFiles } from "@/lib/photos/transfer/file-cleanup";
import {
  createPhotoDownloader,
  type PhotoDownloader,
} from "@/lib/photos/transfer/photo-downloader";
import { createUploadQueue, type UploadQueue } from "@/lib/photos/transfer/upload-queue";
import { releaseInterruptedUploads } from "@/lib/photos/transfer/upload-repository";
import { clearRejections } from "./pending-changes";
import type { SyncContext } from "./sync-context";
import { createSyncEngine, type SyncEngine } from "./sync-engine";
import { countUnsyncedRecords, readUnsyncedRecords, type UnsyncedCounts } from "./unsynced-records";

export type SyncWorkers = {
  syncEngine: SyncEngine;
  uploadQueue: UploadQueue;
  photoDownloader: PhotoDownloader;
  /** Tries everything once, failed and rejected work included, and counts what is still missing. */
  backUpNow: () => Promise<UnsyncedCounts>;
  /** Aborts every request, and resolves when nothing uses the store or the files any more. */
  stopWorkers: () => Promise<void>;
};

/** Starts an account's background work with a first sync, and does not wait for the network. */
export const startSyncWorkers = async (context: SyncContext): Promise<SyncWorkers> => {
  const { store } = context;
  // The account has to open on a full phone too. The upload queue repeats this write.
  await Promise.allSettled([store.write(releaseInterruptedUploads, "background")]);

  let lastCleanupAt = new Date(0);

  // Files follow records: the server accepts a file only after its record, and a pull can
  // restore a photo that would otherwise be cleaned up.
  const processFiles = async (): Promise<void> => {
    void uploadQueue.uploadDuePhotos();
    void photoDownloader.prefetchPhotos();
    if (!isToday(lastCleanupAt)) {
      lastCleanupAt = new Date();
      await deleteExpiredPhotoFiles(context);
    }
  };

  const syncEngine = createSyncEngine(context, processFiles);
  const uploadQueue = createUploadQueue(context, syncEngine.scheduleSync);
  const photoDownloader = createPhotoDownloader(context);

  const backUpNow = async (): Promise<UnsyncedCounts> => {
    await store.write(clearRejections, "background");
    await syncEngine.syncNow();
    await uploadQueue.retryUploads();
    return countUnsyncedRecords(await store.read(readUnsyncedRecords));
  };

  const stopWorkers = async (): Promise<void> => {
    const workers = [syncEngine, uploadQueue, photoDownloader];
    await Promise.all(workers.map((worker) => worker.stop()));
  };

  void syncEngine.syncNow();
  void uploadQueue.uploadDuePhotos();
  return { syncEngine, uploadQueue, photoDownloader, backUpNow, stopWorkers };
};
