import orderBy from "lodash/orderBy";
import { sortByDistance } from "@/domain/geo/geodesy";
import type { LocalPhoto } from "@/domain/records/photo";
import type { Coordinates, Spot } from "@/domain/records/spot";
import type { Timestamp } from "@/domain/records/synced-record";

export type SpotSummary = Spot & {
  visitCount: number;
  lastVisitAt: Timestamp | null;
  /** The latest artwork made there, else the latest photo of the scene. */
  coverPhoto: LocalPhoto | null;
};

/** Visited spots by their last visit, then the others by creation; latest first. */
export const sortByRecency = (spots: SpotSummary[]): SpotSummary[] =>
  orderBy(spots, [(spot) => spot.lastVisitAt ?? "", "createdAt"], ["desc", "desc"]);

export const findLastSpot = (spots: SpotSummary[]): SpotSummary | null =>
  sortByRecency(spots)[0] ?? null;

/** Nearest first, or by recency when `position` is unknown. */
export const sortSpots = (spots: SpotSummary[], position: Coordinates | null): SpotSummary[] =>
  position === null ? sortByRecency(spots) : sortByDistance(spots, position);
