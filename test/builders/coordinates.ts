import { computeDestinationPoint } from "geolib";
import type { Coordinates } from "@/domain/records/spot";

// The radius of geolib's getDistance; computeDestinationPoint has a different default.
const EARTH_RADIUS_METRES = 6_378_137;

/** Returns the point `distanceMetres` from `origin`, due north unless `bearing` says otherwise. */
export const offsetCoordinates = (
  origin: Coordinates,
  distanceMetres: number,
  bearing = 0,
): Coordinates => {
  const { latitude, longitude } = computeDestinationPoint(
    origin,
    distanceMetres,
    bearing,
    EARTH_RADIUS_METRES,
  );
  return { lat: latitude, lng: longitude };
};
