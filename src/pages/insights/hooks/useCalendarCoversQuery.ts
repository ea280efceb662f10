import type { LocalPhoto } from "@/domain/records/photo";
import { findCoverPhotos } from "@/lib/database/repositories/photo-repository";
import { photos } from "@/lib/database/schema/photos";
import { type LocalQuery, useLocalQuery } from "@/lib/queries/local-query";

export const useCalendarCoversQuery = (
  sessionIds: string[],
): LocalQuery<Record<string, LocalPhoto | undefined>> =>
  useLocalQuery({
    queryKey: ["calendarCovers", sessionIds],
    tables: [photos],
    read: (db) => findCoverPhotos(db, sessionIds),
  });
