import type { Viewport } from '../map.schemas.js';

// Google takes latitudes and longitudes in the open intervals (-90, 90) and (-180, 180).
const MAX_LATITUDE = 89.999999;
const MAX_LONGITUDE = 179.999999;

const clampMagnitude = (value: number, maxMagnitude: number): number =>
  Math.max(-maxMagnitude, Math.min(maxMagnitude, value));

const wrapLongitude = (lng: number): number =>
  clampMagnitude(Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360), MAX_LONGITUDE);

export const buildViewportQuery = ({ zoom, north, south, east, west }: Viewport): Record<string, number> => {
  const isWholeWorld = east - west >= 360;
  return {
    zoom: Math.round(zoom),
    north: clampMagnitude(north, MAX_LATITUDE),
    south: clampMagnitude(south, MAX_LATITUDE),
    east: isWholeWorld ? MAX_LONGITUDE : wrapLongitude(east),
    west: isWholeWorld ? -MAX_LONGITUDE : wrapLongitude(west),
  };
};
