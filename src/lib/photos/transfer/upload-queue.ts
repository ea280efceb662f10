import { Mutex } from "async-mutex";
import { isUnauthorizedError } from "@/lib/api/api-error";
import { uploadPhoto } from "@/lib/api/generated/sdk.gen";
import { createNetworkJob, type NetworkJob } from "@/lib/sync/network-job";
import type { SyncContext } from "@/lib/sync/sync-context";
import { classifyUploadError } from "./upload-failure";
import {
  claimDueUpload,
  clearRetryDelays,
  completeUpload,
  failUpload,
  findNextUploadAt,
  releaseInterruptedUploads,
  releaseUpload,
  requeueFailedUploads,
  type Upload,
} from "./upload-repository";

const MAX_CONCURRENT_UPLOADS = 2;

export type UploadQueue = {
  /** Resolves when every photo that is due has been tried. */
  uploadDuePhotos: () => Promise<void>;
  /** Requeues the failed photos among `photoIds` (default: all) and uploads without delay. */
  retryUploads: (photoIds?: string[]) => Promise<void>;
  stop: () => Promise<void>;
};

/** The queue is the photos table, so it survives a restart. */
export const createUploadQueue = (
  { store, api, files, connectivity }: SyncContext,
  onUploaded: () => void,
): UploadQueue => {
  const activePhotoIds = new Set<string>();
  const claimMutex = new Mutex();
  let hasReconnected = false;

  const sendFile = async ({ id, filePath }: Upload, signal: AbortSignal): Promise<void> => {
    // On a phone, fetch reads the file lazily and would report its absence as a network error.
    if (filePath === null || !(await files.hasFile(filePath))) {
      throw new Error(`filePath ${filePath} of photo ${id} does not exist`);
    }
    const body = await files.readFile(filePath);
    await uploadPhoto({ client: api, query: { photoId: id }, body, signal });
  };

  const processUpload = async (upload: Upload, signal: AbortSignal): Promise<void> => {
    try {
      await sendFile(upload, signal);
    } catch (error) {
      if (signal.aborted || isUnauthorizedError(error)) {
        await store.write((db) => releaseUpload(db, upload.id), "background");
        throw error;
      }
      await store.write((db) => failUpload(db, upload, classifyUploadError(error)), "background");
      return;
    }
    await store.write((db) => completeUpload(db, upload.id), "background");
    onUploaded();
  };

  const claimUpload = async (): Promise<Upload | null> => {
    const upload = await store.write(async (db) => {
      await releaseInterruptedUploads(db, [...activePhotoIds]);
      return claimDueUpload(db);
    }, "background");
    if (upload !== null) {
      activePhotoIds.add(upload.id);
    }
    return upload;
  };

  const drainQueue = async (signal: AbortSignal): Promise<void> => {
    while (!signal.aborted) {
      if (hasReconnected) {
        hasReconnected = false;
        await store.write(clearRetryDelays, "background");
      }
      const upload = await claimMutex.runExclusive(claimUpload);
      if (upload === null) {
        return;
      }
      await processUpload(upload, signal).finally(() => activePhotoIds.delete(upload.id));
    }
  };

  const createWorker = (): NetworkJob => {
    const worker = createNetworkJob(connectivity, async (signal) => {
      await drainQueue(signal);
      const nextUploadAt = await store.read(findNextUploadAt);
      if (nextUploadAt !== null) {
        worker.scheduleRun(Math.max(0, Date.parse(nextUploadAt) - Date.now()));
      }
    });
    return worker;
  };

  const unsubscribe = connectivity.subscribe((isOnline) => {
    hasReconnected = isOnline;
  });
  const workers = Array.from({ length: MAX_CONCURRENT_UPLOADS }, createWorker);

  const uploadDuePhotos = async (): Promise<void> => {
    await Promise.all(workers.map((worker) => worker.runNow()));
  };

  const retryUploads = async (photoIds?: string[]): Promise<void> => {
    await store.write(async (db) => {
      await requeueFailedUploads(db, photoIds);
      await clearRetryDelays(db);
    });
    await uploadDuePhotos();
  };

  const stop = async (): Promise<void> => {
    unsubscribe();
    await Promise.all(workers.map((worker) => worker.stop()));
  };

  return { uploadDuePhotos, retryUploads, stop };
};
