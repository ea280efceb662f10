import { Semaphore } from "async-mutex";
import chunk from "lodash/chunk";
import type { LocalPhoto, PhotoSize } from "@/domain/records/photo";
import { ApiError, HTTP_STATUS } from "@/lib/api/api-error";
import { downloadPhoto } from "@/lib/api/generated/sdk.gen";
import { getPhotoPath, PATH_FIELDS } from "@/lib/photos/photo-paths";
import { createNetworkJob } from "@/lib/sync/network-job";
import type { SyncContext } from "@/lib/sync/sync-context";
import {
  listMissingPortfolioFiles,
  listMissingThumbnails,
  recordDownloads,
} from "./download-repository";

const MAX_ON_DEMAND_DOWNLOADS = 4;
const PREFETCH_BATCH_SIZES = { thumbnail: 4, full: 2 } as const;
/** A purged photo is 404, and an object that the storage has lost is 500. */
const MISSING_FILE_STATUSES: number[] = [HTTP_STATUS.notFound, HTTP_STATUS.internalServerError];

type PhotoFiles = Pick<LocalPhoto, "id" | "filePath" | "thumbnailPath">;

export type PhotoDownloader = {
  /** Returns the path of the photo's file, after downloading it if it is not on the device. */
  getPhotoFilePath: (photo: PhotoFiles, size: PhotoSize) => Promise<string>;
  /** Downloads what has to work offline: every thumbnail, then the portfolio at full size. */
  prefetchPhotos: () => Promise<void>;
  stop: () => Promise<void>;
};

export const createPhotoDownloader = ({
  userId,
  store,
  api,
  files,
  connectivity,
}: SyncContext): PhotoDownloader => {
  const downloadsByPath = new Map<string, Promise<void>>();
  const onDemandSlots = new Semaphore(MAX_ON_DEMAND_DOWNLOADS);
  const onDemandController = new AbortController();
  let onDemandRequestCount = 0;

  const waitForOnDemandDownloads = (): Promise<void> =>
    onDemandSlots.waitForUnlock(MAX_ON_DEMAND_DOWNLOADS);

  const downloadIfMissing = async (
    photoId: string,
    size: PhotoSize,
    signal: AbortSignal,
  ): Promise<void> => {
    const path = getPhotoPath(userId, photoId, size);
    if (await files.hasFile(path)) {
      return;
    }
    // "stream" leaves the body unread. The default builds a Blob, which React Native cannot do from bytes.
    const { response } = await downloadPhoto({
      client: api,
      path: { photoId },
      query: { size },
      parseAs: "stream",
      signal,
    });
    await files.writeFile(path, new Uint8Array(await response.arrayBuffer()));
  };

  const startOrJoinDownload = (
    photoId: string,
    size: PhotoSize,
    signal: AbortSignal,
  ): Promise<void> => {
    const path = getPhotoPath(userId, photoId, size);
    const download =
      downloadsByPath.get(path) ??
      downloadIfMissing(photoId, size, signal).finally(() => downloadsByPath.delete(path));
    downloadsByPath.set(path, download);
    return download;
  };

  const getPhotoFilePath = async (photo: PhotoFiles, size: PhotoSize): Promise<string> => {
    const localPath = photo[PATH_FIELDS[size]];
    if (localPath !== null && (await files.hasFile(localPath))) {
      return localPath;
    }
    // The latest request has the highest priority: the earlier ones may have scrolled away.
    onDemandRequestCount += 1;
    const [, releaseSlot] = await onDemandSlots.acquire(1, onDemandRequestCount);
    try {
      await startOrJoinDownload(photo.id, size, onDemandController.signal);
      await store.write(
        (db) => recordDownloads(db, { userId, photoIds: [photo.id], size }),
        "background",
      );
      return getPhotoPath(userId, photo.id, size);
    } finally {
      releaseSlot();
    }
  };

  /** Returns false when the server cannot serve this one file, which must not block the others. */
  const prefetchFile = async (
    photoId: string,
    size: PhotoSize,
    signal: AbortSignal,
  ): Promise<boolean> => {
    try {
      await startOrJoinDownload(photoId, size, signal);
      return true;
    } catch (error) {
      if (error instanceof ApiError && MISSING_FILE_STATUSES.includes(error.status)) {
        return false;
      }
      throw error;
    }
  };

  const prefetchFiles = async (
    missingIds: string[],
    size: PhotoSize,
    signal: AbortSignal,
  ): Promise<void> => {
    for (const batch of chunk(missingIds, PREFETCH_BATCH_SIZES[size])) {
      await waitForOnDemandDownloads();
      const results = await Promise.all(batch.map((id) => prefetchFile(id, size, signal)));
      const photoIds = batch.filter((_id, index) => results[index]);
      await store.write((db) => recordDownloads(db, { userId, photoIds, size }), "background");
    }
  };

  const prefetchJob = createNetworkJob(connectivity, async (signal) => {
    await prefetchFiles(await store.read(listMissingThumbnails), "thumbnail", signal);
    await prefetchFiles(await store.read(listMissingPortfolioFiles), "full", signal);
  });

  const stop = async (): Promise<void> => {
    onDemandController.abort();
    await Promise.all([prefetchJob.stop(), waitForOnDemandDownloads()]);
    await Promise.allSettled(downloadsByPath.values());
  };

  return { getPhotoFilePath, prefetchPhotos: prefetchJob.runNow, stop };
};
