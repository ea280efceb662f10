import { getDistance, getGreatCircleBearing } from "geolib";
import sortBy from "lodash/sortBy";
import type { Coordinates } from "@/domain/records/spot";

export const FULL_TURN_DEGREES = 360;
const HALF_TURN_DEGREES = 180;
export const RADIANS_PER_DEGREE = Math.PI / HALF_TURN_DEGREES;
const WALKING_METERS_PER_MINUTE = 80;
const MAX_WALKING_MINUTES = 90;

const COMPASS_POINTS = [
  "north",
  "northEast",
  "east",
  "southEast",
  "south",
  "southWest",
  "west",
  "northWest",
] as const;

type CompassPoint = (typeof COMPASS_POINTS)[number];

/** The great-circle distance, rounded to a meter. */
export const calculateDistanceMeters = (origin: Coordinates, destination: Coordinates): number =>
  getDistance(origin, destination);

/** Degrees clockwise from north. */
export const calculateBearing = (origin: Coordinates, destination: Coordinates): number =>
  getGreatCircleBearing(origin, destination);

export const getCompassPoint = (bearing: number): CompassPoint => {
  const sectorIndex = Math.round((bearing / FULL_TURN_DEGREES) * COMPASS_POINTS.length);
  // A bearing just below 360 rounds past the last sector.
  return COMPASS_POINTS[sectorIndex] ?? "north";
};

export const sortByDistance = <T extends Coordinates>(points: T[], origin: Coordinates): T[] =>
  sortBy(points, (point) => calculateDistanceMeters(origin, point));

/** Returns null for a distance that takes longer than MAX_WALKING_MINUTES. */
export const estimateWalkingMinutes = (distanceMeters: number): number | null => {
  const minuteCount = Math.max(1, Math.round(distanceMeters / WALKING_METERS_PER_MINUTE));
  return minuteCount > MAX_WALKING_MINUTES ? null : minuteCount;
};

/** A map that is panned across the antimeridian reports longitudes beyond ±180. */
export const wrapLongitude = (lng: number): number =>
  lng - FULL_TURN_DEGREES * Math.floor((lng + HALF_TURN_DEGREES) / FULL_TURN_DEGREES);
