import clamp from "lodash/clamp";
import type { Coordinates } from "@/domain/records/spot";
import { wrapLongitude } from "./geodesy";

// Web Mercator does not reach the poles.
const MAX_MAP_LATITUDE = 85;
// About 200 m, so that one very near point does not zoom the map in to a single building.
const MIN_HALF_SPAN_DEGREES = 0.002;

export type MapBounds = { north: number; south: number; east: number; west: number };

/** Encloses `centre` and `points`. Across the antimeridian a longitude goes beyond ±180. */
export const calculateBounds = (centre: Coordinates, points: Coordinates[]): MapBounds => {
  const latOffsets = points.map(({ lat }) => lat - centre.lat);
  const lngOffsets = points.map(({ lng }) => wrapLongitude(lng - centre.lng));
  const north = centre.lat + Math.max(MIN_HALF_SPAN_DEGREES, ...latOffsets);
  const south = centre.lat + Math.min(-MIN_HALF_SPAN_DEGREES, ...latOffsets);
  return {
    north: clamp(north, -MAX_MAP_LATITUDE, MAX_MAP_LATITUDE),
    south: clamp(south, -MAX_MAP_LATITUDE, MAX_MAP_LATITUDE),
    east: centre.lng + Math.max(MIN_HALF_SPAN_DEGREES, ...lngOffsets),
    west: centre.lng + Math.min(-MIN_HALF_SPAN_DEGREES, ...lngOffsets),
  };
};
