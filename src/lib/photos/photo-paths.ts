import type { PhotoSize } from "@/domain/records/photo";

/** Relative to the document directory, like every `FileService` path. */
export const getAccountDirectory = (userId: string): string => `accounts/${userId}`;

export const getPhotoPath = (userId: string, photoId: string, size: PhotoSize): string =>
  `${getAccountDirectory(userId)}/photos/${photoId}-${size}.jpg`;

/** The field of `LocalPhoto` that holds the path of each size. */
export const PATH_FIELDS = { full: "filePath", thumbnail: "thumbnailPath" } as const;
