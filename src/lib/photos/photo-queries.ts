import type { QueryKey } from "@tanstack/react-query";
import type { LocalPhoto } from "@/domain/records/photo";
import { findPhoto, listSessionPhotos } from "@/lib/database/repositories/photo-repository";
import { photos } from "@/lib/database/schema/photos";
import { type LocalQuery, useLocalQuery } from "@/lib/queries/local-query";

export const usePhotoQuery = (photoId: string): LocalQuery<LocalPhoto | null> =>
  useLocalQuery({
    queryKey: ["photo", photoId],
    tables: [photos],
    read: (db) => findPhoto(db, photoId),
  });

export const getSessionPhotosKey = (sessionId: string): QueryKey => ["sessionPhotos", sessionId];

/** `sessionId` is a saved session's or a draft's. */
export const useSessionPhotosQuery = (sessionId: string): LocalQuery<LocalPhoto[]> =>
  useLocalQuery({
    queryKey: getSessionPhotosKey(sessionId),
    tables: [photos],
    read: (db) => listSessionPhotos(db, [sessionId]),
  });
