import type { Photo } from "@/domain/records/photo";

/** `photos` are one session's photos, in session order. */
export const selectCoverPhoto = <T extends Pick<Photo, "photoType">>(photos: T[]): T | undefined =>
  photos.findLast((photo) => photo.photoType === "finished") ??
  photos.findLast((photo) => photo.photoType !== "scene") ??
  photos.at(-1);
