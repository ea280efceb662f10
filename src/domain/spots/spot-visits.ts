import { selectCoverPhoto } from "@/domain/photos/cover-photo";
import type { LocalPhoto } from "@/domain/records/photo";
import type { Session } from "@/domain/records/session";
import type { SessionPreview } from "@/domain/sessions/session-preview";

export type ArtworkVisit = { session: Session; artwork: LocalPhoto };

export const COMPARISON_SIDES = ["earlier", "later"] as const;

export type ComparisonSide = (typeof COMPARISON_SIDES)[number];

export type VisitPair = Record<ComparisonSide, ArtworkVisit>;

// An early photo defaults to the type "scene", but a star shows that it is the user's work.
const isArtwork = (photo: LocalPhoto): boolean => photo.photoType !== "scene" || photo.inPortfolio;

/** Keeps the visits that "Then and now" can compare. */
export const listArtworkVisits = (visits: SessionPreview[]): ArtworkVisit[] =>
  visits.flatMap(({ session, photos }) => {
    const artwork = selectCoverPhoto(photos.filter(isArtwork));
    return artwork ? [{ session, artwork }] : [];
  });

/** `visits` are latest first. Returns the first and the latest, or null for fewer than two. */
export const findOutermostVisits = (visits: ArtworkVisit[]): VisitPair | null => {
  const [later, ...earlierVisits] = visits;
  const earlier = earlierVisits.at(-1);
  return earlier && later ? { earlier, later } : null;
};

/** Puts `visit` on `side`, keeping two different visits in time order. */
export const replaceVisit = (
  pair: VisitPair,
  side: ComparisonSide,
  visit: ArtworkVisit,
): VisitPair => {
  const { earlier, later }: VisitPair = { ...pair, [side]: visit };
  if (earlier.session.id === later.session.id) {
    return pair;
  }
  return earlier.session.startedAt <= later.session.startedAt
    ? { earlier, later }
    : { earlier: later, later: earlier };
};
