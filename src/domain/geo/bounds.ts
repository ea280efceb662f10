import clamp from "lodash/clamp";
import type { Coordinates } from "@/domain/records/spot";
import { wrapLongitude } from "./geodesy";

// Web Mercator does not reach the poles.
export const MAX_MAP_LATITUDE = 85;
// About 200 m, so that one very near point does not zoom the map in to a single building.
const MIN_HALF_SPAN_DEGREES = 0.002;

export type MapBounds = { north: number; south: number; east: number; west: number };

/** Encloses `center` and `points`. Across the antimeridian a longitude goes beyond ±180. */
export const calculateBounds = (center: Coordinates, points: Coordinates[]): MapBounds => {
  const latOffsets = points.map(({ lat }) => lat - center.lat);
  const lngOffsets = points.map(({ lng }) => wrapLongitude(lng - center.lng));
  const north = center.lat + Math.max(MIN_HALF_SPAN_DEGREES, ...latOffsets);
  const south = center.lat + Math.min(-MIN_HALF_SPAN_DEGREES, ...latOffsets);
  return {
    north: clamp(north, -MAX_MAP_LATITUDE, MAX_MAP_LATITUDE),
    south: clamp(south, -MAX_MAP_LATITUDE, MAX_MAP_LATITUDE),
    east: center.lng + Math.max(MIN_HALF_SPAN_DEGREES, ...lngOffsets),
    west: center.lng + Math.min(-MIN_HALF_SPAN_DEGREES, ...lngOffsets),
  };
};
