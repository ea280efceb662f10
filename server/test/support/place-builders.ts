import type { Ring } from '../../src/places/import/locate-area.js';
import type { Coordinates, Place } from '../../src/places/places.schemas.js';

const METERS_PER_LATITUDE_DEGREE = 111_195.08;

/** The default position of every built place. It is in the Atlantic, far from any seed place. */
export const ORIGIN = { lat: 40, lng: -40 };

export const moveNorth = (distanceMeters: number): Coordinates => ({
  lat: ORIGIN.lat + distanceMeters / METERS_PER_LATITUDE_DEGREE,
  lng: ORIGIN.lng,
});

export const buildPlace = (overrides: Partial<Place> = {}): Place => ({
  id: 'p_1',
  name: 'Mill Park',
  type: 'park',
  ...ORIGIN,
  dataSource: 'seed',
  ...overrides,
});

export const buildSquareRing = ({ lat, lng }: Coordinates, halfSideDegrees: number): Ring => [
  [lng - halfSideDegrees, lat - halfSideDegrees],
  [lng + halfSideDegrees, lat - halfSideDegrees],
  [lng + halfSideDegrees, lat + halfSideDegrees],
  [lng - halfSideDegrees, lat + halfSideDegrees],
  [lng - halfSideDegrees, lat - halfSideDegrees],
];

export const buildFeatureLine = (tags: object, geometry: object | null): string =>
  `\x1E${JSON.stringify({
    type: 'Feature',
    geometry,
    properties: { '@type': 'node', '@id': 1, name: 'Mill Park', leisure: 'park', ...tags },
  })}`;

export const buildNodeLine = (tags: object = {}, { lat, lng } = ORIGIN): string =>
  buildFeatureLine(tags, { type: 'Point', coordinates: [lng, lat] });

export const buildAreaLine = (tags: object = {}, halfSideDegrees = 0.001): string =>
  buildFeatureLine(
    { '@type': 'way', ...tags },
    { type: 'MultiPolygon', coordinates: [[buildSquareRing(ORIGIN, halfSideDegrees)]] },
  );

export const buildGeoNamesLine = ({
  id = '1',
  name = 'Mill Park',
  lat = '40',
  lng = '-40',
  featureCode = 'PRK',
} = {}): string =>
  `${id}\t${name}\t${name}\t\t${lat}\t${lng}\tL\t${featureCode}\tPT\t\t00\t\t\t\t0\t\t12\tAtlantic/Azores\t2020-01-01`;
