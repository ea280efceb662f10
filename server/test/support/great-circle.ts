import type { Coordinates } from '../../src/places/places.schemas.js';

const EARTH_DIAMETER_METERS = 2 * 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The haversine formula. It shares no code with the server's chord distance, so it can serve as a reference. */
export const calculateDistanceMeters = (from: Coordinates, to: Coordinates): number => {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return EARTH_DIAMETER_METERS * Math.asin(Math.min(1, Math.sqrt(latTerm + lngScale * lngTerm)));
};
