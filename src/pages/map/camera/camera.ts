import { wrapLongitude } from "@/domain/geo/geodesy";
import type { Coordinates } from "@/domain/records/spot";
import { findLastSpot, type SpotSummary } from "@/domain/spots/spot-summary";
import type { MapCamera, MapPadding, MapViewport } from "@/lib/services/map-view.types";

export const NEIGHBORHOOD_ZOOM = 13;
export const STREET_ZOOM = 15.5;

const WORLD_CAMERA: MapCamera = { center: { lat: 25, lng: 0 }, zoom: 1 };

export const buildCamera = ({ lat, lng }: Coordinates, zoom: number): MapCamera => ({
  center: { lat, lng: wrapLongitude(lng) },
  zoom,
});

/** Centers on the user, else on the last spot, else on the world. */
export const getDefaultCamera = (position: Coordinates | null, spots: SpotSummary[]): MapCamera => {
  const center = position ?? findLastSpot(spots);
  return center === null ? WORLD_CAMERA : buildCamera(center, NEIGHBORHOOD_ZOOM);
};

/** Returns the center of the part of the map that `padding` leaves uncovered. */
export const getVisibleCenter = (
  { center, bounds }: MapViewport,
  mapHeight: number,
  padding: MapPadding | undefined,
): Coordinates => {
  const centerY = (mapHeight + (padding ? padding.top - padding.bottom : 0)) / 2;
  return {
    lat: bounds.north - (bounds.north - bounds.south) * (centerY / mapHeight),
    lng: wrapLongitude(center.lng),
  };
};
