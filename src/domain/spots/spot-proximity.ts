import minBy from "lodash/minBy";
import { calculateDistanceMetres } from "@/domain/geo/geodesy";
import type { Coordinates, Spot } from "@/domain/records/spot";

const AUTO_SPOT_RADIUS_METRES = 150;
const MERGE_RADIUS_METRES = 30;
const SAVED_PLACE_RADIUS_METRES = 50;

const findNearestSpot = (spots: Spot[], origin: Coordinates, radiusMetres: number): Spot | null => {
  const nearestSpot = minBy(spots, (spot) => calculateDistanceMetres(origin, spot));
  return nearestSpot && calculateDistanceMetres(origin, nearestSpot) <= radiusMetres
    ? nearestSpot
    : null;
};

/** Returns the spot to propose for a session that starts at `position`. */
export const findAutoSpot = (spots: Spot[], position: Coordinates): Spot | null =>
  findNearestSpot(spots, position, AUTO_SPOT_RADIUS_METRES);

/** Returns the saved spot that a new spot at `coordinates` would duplicate. */
export const findMergeCandidate = (spots: Spot[], coordinates: Coordinates): Spot | null =>
  findNearestSpot(spots, coordinates, MERGE_RADIUS_METRES);

export const excludeSavedPlaces = <T extends Coordinates & { id: string }>(
  places: T[],
  spots: Spot[],
): T[] => {
  const savedPlaceIds = new Set(spots.map((spot) => spot.externalPlaceId));
  return places.filter(
    (place) =>
      !savedPlaceIds.has(place.id) &&
      findNearestSpot(spots, place, SAVED_PLACE_RADIUS_METRES) === null,
  );
};

/** A position whose error exceeds the auto-spot radius can neither identify nor create a spot. */
export const isApproximateAccuracy = (accuracyMetres: number | null): boolean =>
  accuracyMetres !== null && accuracyMetres > AUTO_SPOT_RADIUS_METRES;
