import { wrapLongitude } from "@/domain/geo/geodesy";
import type { Coordinates } from "@/domain/records/spot";
import { findLastSpot, type SpotSummary } from "@/domain/spots/spot-summary";
import type { MapCamera, MapPadding, MapViewport } from "@/lib/services/map-view.types";

export const NEIGHBOURHOOD_ZOOM = 13;
export const STREET_ZOOM = 15.5;

const WORLD_CAMERA: MapCamera = { centre: { lat: 25, lng: 0 }, zoom: 1 };

export const buildCamera = ({ lat, lng }: Coordinates, zoom: number): MapCamera => ({
  centre: { lat, lng: wrapLongitude(lng) },
  zoom,
});

/** Centres on the user, else on the last spot, else on the world. */
export const getDefaultCamera = (position: Coordinates | null, spots: SpotSummary[]): MapCamera => {
  const centre = position ?? findLastSpot(spots);
  return centre === null ? WORLD_CAMERA : buildCamera(centre, NEIGHBOURHOOD_ZOOM);
};

/** Returns the centre of the part of the map that `padding` leaves uncovered. */
export const getVisibleCentre = (
  { centre, bounds }: MapViewport,
  mapHeight: number,
  padding: MapPadding | undefined,
): Coordinates => {
  const centreY = (mapHeight + (padding ? padding.top - padding.bottom : 0)) / 2;
  return {
    lat: bounds.north - (bounds.north - bounds.south) * (centreY / mapHeight),
    lng: wrapLongitude(centre.lng),
  };
};
