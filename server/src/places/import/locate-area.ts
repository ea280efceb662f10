import polylabel from 'polylabel';
import type { Coordinates } from '../places.schemas.js';

const METERS_PER_DEGREE = 111_195;
/** The search for an interior point stops at this fraction of the polygon's mean width. */
const RELATIVE_PRECISION = 0.05;
/** Bounds the search's time and memory for a polygon with almost no width. */
const MIN_PRECISION_PER_PERIMETER = 1e-5;
/** OpenStreetMap's own precision, about 1 cm. */
const COORDINATE_DECIMAL_COUNT = 7;

export type Position = [lng: number, lat: number];
export type Ring = [Position, ...Position[]];
/** An outer ring, then its holes. */
export type Polygon = [Ring, ...Ring[]];

const measureOuterRing = ([ring]: Polygon): { area: number; perimeter: number } => {
  let [previousLng, previousLat] = ring[0];
  let signedArea = 0;
  let perimeter = 0;
  for (const [lng, lat] of ring) {
    const width = lng - previousLng;
    signedArea += (width * (lat + previousLat)) / 2;
    perimeter += Math.hypot(width, lat - previousLat);
    [previousLng, previousLat] = [lng, lat];
  }
  return { area: Math.abs(signedArea), perimeter };
};

const measureRadiusMeters = ([ring]: Polygon, center: Coordinates): number => {
  const lngScale = Math.cos((center.lat * Math.PI) / 180);
  const radiusDegrees = ring.reduce(
    (radius, [lng, lat]) => Math.max(radius, Math.hypot((lng - center.lng) * lngScale, lat - center.lat)),
    0,
  );
  return radiusDegrees * METERS_PER_DEGREE;
};

const roundCoordinate = (degrees: number): number => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));

/**
 * Returns a point inside the largest polygon, far from its edges, and the distance from there to that
 * polygon's farthest vertex. A centroid could lie in a lake, or outside a crescent.
 */
export const locateArea = (polygons: [Polygon, ...Polygon[]]): Coordinates & { radiusMeters: number } => {
  const { polygon, area, perimeter } = polygons
    .map((candidate) => ({ polygon: candidate, ...measureOuterRing(candidate) }))
    .reduce((largest, candidate) => (candidate.area > largest.area ? candidate : largest));
  const meanWidth = area > 0 ? (2 * area) / perimeter : 0;
  const precision = Math.max(meanWidth * RELATIVE_PRECISION, perimeter * MIN_PRECISION_PER_PERIMETER);
  const [lng, lat] = polylabel(polygon, precision);
  const center = { lat: roundCoordinate(lat), lng: roundCoordinate(lng) };
  return { ...center, radiusMeters: measureRadiusMeters(polygon, center) };
};
