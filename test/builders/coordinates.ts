import { computeDestinationPoint } from "geolib";
import type { Coordinates } from "@/domain/records/spot";

// The radius of geolib's getDistance; computeDestinationPoint has a different default.
const EARTH_RADIUS_METERS = 6_378_137;

/** Returns the point `distanceMeters` from `origin`, due north unless `bearing` says otherwise. */
export const offsetCoordinates = (
  origin: Coordinates,
  distanceMeters: number,
  bearing = 0,
): Coordinates => {
  const { latitude, longitude } = computeDestinationPoint(
    origin,
    distanceMeters,
    bearing,
    EARTH_RADIUS_METERS,
  );
  return { lat: latitude, lng: longitude };
};
