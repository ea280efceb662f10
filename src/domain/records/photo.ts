import type { SyncedRecord, Timestamp } from "./synced-record";

export const MAX_PHOTO_EDGE_PX = 2048;
export const THUMBNAIL_EDGE_PX = 512;
export const MAX_ARTWORK_TITLE_LENGTH = 80;
export const MAX_ARTWORK_SURFACE_LENGTH = 40;
export const MAX_ARTWORK_DIMENSIONS_LENGTH = 40;

export const PHOTO_TYPES = ["scene", "progress", "finished"] as const;

export type PhotoType = (typeof PHOTO_TYPES)[number];

export type PhotoSize = "full" | "thumbnail";

export type Photo = SyncedRecord & {
  sessionId: string;
  width: number;
  height: number;
  takenAt: Timestamp;
  photoType: PhotoType;
  /** Fractional index key. Two devices can produce the same key: sort by key, then by id. */
  sessionOrder: string;
  inPortfolio: boolean;
  /** Fractional index key, or null for a photo that was never starred. */
  portfolioOrder: string | null;
  /** Null means the session's title. */
  artworkTitle: string | null;
  artworkSurface: string | null;
  artworkDimensions: string | null;
  collectionIds: string[];
  /** Set by the server at upload; never part of a push. */
  storageKey: string | null;
};

export type UploadState = "pending" | "uploading" | "done" | "failed";

export type UploadFailure = "network" | "timeout" | "server" | "rejected" | "missingFile";

/** A photo with the state of its files on this device. */
export type LocalPhoto = Photo & {
  /** Relative to the document directory, or null when the file is not on this device. */
  filePath: string | null;
  thumbnailPath: string | null;
  uploadState: UploadState;
};
