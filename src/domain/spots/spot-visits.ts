import type { LocalPhoto } from "@/domain/records/photo";
import type { Session } from "@/domain/records/session";

export type SpotVisit = { session: Session; coverPhoto: LocalPhoto | undefined };

export type ArtworkVisit = { session: Session; artwork: LocalPhoto };

/** Keeps the visits that "Then and now" can compare: a photo of the scene is not artwork. */
export const listArtworkVisits = (visits: SpotVisit[]): ArtworkVisit[] =>
  visits.flatMap(({ session, coverPhoto }) =>
    coverPhoto && coverPhoto.photoType !== "scene" ? [{ session, artwork: coverPhoto }] : [],
  );
