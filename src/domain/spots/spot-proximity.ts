import minBy from "lodash/minBy";
import { calculateDistanceMeters } from "@/domain/geo/geodesy";
import type { Coordinates, Spot } from "@/domain/records/spot";

const AUTO_SPOT_RADIUS_METERS = 150;
const MERGE_RADIUS_METERS = 30;
const SAVED_PLACE_RADIUS_METERS = 50;

const findNearestSpot = <T extends Spot>(
  spots: T[],
  origin: Coordinates,
  radiusMeters: number,
): T | null => {
  const nearestSpot = minBy(spots, (spot) => calculateDistanceMeters(origin, spot));
  return nearestSpot && calculateDistanceMeters(origin, nearestSpot) <= radiusMeters
    ? nearestSpot
    : null;
};

/** Returns the spot to propose for a session that starts at `position`. */
export const findAutoSpot = (spots: Spot[], position: Coordinates): Spot | null =>
  findNearestSpot(spots, position, AUTO_SPOT_RADIUS_METERS);

/** Returns the saved spot that a new spot at `coordinates` would duplicate. */
export const findMergeCandidate = <T extends Spot>(
  spots: T[],
  coordinates: Coordinates,
): T | null => findNearestSpot(spots, coordinates, MERGE_RADIUS_METERS);

export const excludeSavedPlaces = <T extends Coordinates & { id: string }>(
  places: T[],
  spots: Spot[],
): T[] => {
  const savedPlaceIds = new Set(spots.map((spot) => spot.externalPlaceId));
  return places.filter(
    (place) =>
      !savedPlaceIds.has(place.id) &&
      findNearestSpot(spots, place, SAVED_PLACE_RADIUS_METERS) === null,
  );
};

/** A position whose error exceeds the auto-spot radius can neither identify nor create a spot. */
export const isApproximateAccuracy = (accuracyMeters: number | null): boolean =>
  accuracyMeters !== null && accuracyMeters > AUTO_SPOT_RADIUS_METERS;
