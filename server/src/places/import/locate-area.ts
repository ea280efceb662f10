import polylabel from 'polylabel';
import type { Coordinates } from '../places.schemas.js';

const METERS_PER_DEGREE = 111_195;
/** The search for an interior point stops at this fraction of the polygon's mean width. */
const RELATIVE_PRECISION = 0.05;
/** Bounds the search's time and memory for a polygon with almost no width. */
const MIN_PRECISION_PER_PERIMETER = 1e-5;
/** OpenStreetMap's own precision, about 1 cm. */
const COORDINATE_DECIMAL_COUNT = 7;

export type Position = [lng: number, lat: number, ...rest: number[]];
export type Ring = [Position, ...Position[]];
/** An outer ring, then its holes. */
export type Polygon = [Ring, ...Ring[]];

type PlanePoint = [x: number, y: number];

/** The length of a degree of longitude at the polygon, relative to a degree of latitude. */
const calculateLongitudeScale = ([[[, lat]]]: Polygon): number => Math.cos((lat * Math.PI) / 180);

const measureOuterRing = (polygon: Polygon): { area: number; perimeter: number } => {
  const scale = calculateLongitudeScale(polygon);
  const [ring] = polygon;
  let [previousLng, previousLat] = ring[0];
  let signedArea = 0;
  let perimeter = 0;
  for (const [lng, lat] of ring) {
    const width = (lng - previousLng) * scale;
    signedArea += (width * (lat + previousLat)) / 2;
    perimeter += Math.hypot(width, lat - previousLat);
    [previousLng, previousLat] = [lng, lat];
  }
  return { area: Math.abs(signedArea), perimeter };
};

const roundCoordinate = (degrees: number): number => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));

/**
 * Returns the point of the largest polygon that is farthest from its edges, and the distance from there to that
 * polygon's farthest vertex. A centroid could lie in a lake, or outside a crescent.
 */
export const locateArea = (polygons: [Polygon, ...Polygon[]]): Coordinates & { radiusMeters: number } => {
  const { polygon, area, perimeter } = polygons
    .map((candidate) => ({ polygon: candidate, ...measureOuterRing(candidate) }))
    .reduce((largest, candidate) => (candidate.area > largest.area ? candidate : largest));
  const scale = calculateLongitudeScale(polygon);
  const planeRings = polygon.map((ring) => ring.map(([lng, lat]): PlanePoint => [lng * scale, lat]));
  const meanWidth = area > 0 ? (2 * area) / perimeter : 0;
  const [x, y] = polylabel(
    planeRings,
    Math.max(meanWidth * RELATIVE_PRECISION, perimeter * MIN_PRECISION_PER_PERIMETER),
  );
  const radiusDegrees = polygon[0].reduce(
    (radius, [lng, lat]) => Math.max(radius, Math.hypot(lng * scale - x, lat - y)),
    0,
  );
  return { lat: roundCoordinate(y), lng: roundCoordinate(x / scale), radiusMeters: radiusDegrees * METERS_PER_DEGREE };
};
