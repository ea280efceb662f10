import type { Coordinates } from "@/domain/records/spot";
import { calculateDistanceMeters, RADIANS_PER_DEGREE } from "./geodesy";

// Web Mercator with 512-point tiles, at the equator.
const METERS_PER_POINT_AT_ZOOM_0 = 78_271.5;

/** Keeps each point that is drawn at least `spacingPt` from every earlier kept point at `zoom`. */
export const selectSpacedPoints = <T extends Coordinates>(
  points: T[],
  zoom: number,
  spacingPt: number,
): T[] => {
  const spacedPoints: T[] = [];
  for (const point of points) {
    const metersPerPoint =
      (METERS_PER_POINT_AT_ZOOM_0 * Math.cos(point.lat * RADIANS_PER_DEGREE)) / 2 ** zoom;
    const spacingMeters = spacingPt * metersPerPoint;
    if (spacedPoints.every((other) => calculateDistanceMeters(point, other) >= spacingMeters)) {
      spacedPoints.push(point);
    }
  }
  return spacedPoints;
};
