import { createRequire } from 'node:module';
import type { Feature, Geometry, Position } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { MAX_ZOOM, type TileAddress } from '../../src/map/map.schemas.js';
import { LISBON_LAND_RING, TAGUS_RING } from './lisbon.js';
import { TILE_SIZE_PX } from './street-plane.js';

const VECTOR_UNITS_PER_PIXEL = 8;
const POINT_FEATURE_TYPE = 1;

type Layer = 'land' | 'border' | 'river';

/** SVG path data, in a tile's pixels. */
export type GeographyPaths = Record<Layer, string>;

type WorldAtlas = Topology<{ land: GeometryCollection; countries: GeometryCollection }>;

/** world-atlas joins rings across the antimeridian, whereas GeoJSONVT needs continuous longitudes. */
const unwrapRing = (ring: Position[]): Position[] => {
  const firstLng = ring[0]?.[0] ?? 0;
  let lastLng = firstLng;
  const unwrappedRing = ring.map(([lng = 0, lat = 0]) => {
    lastLng = lng + 360 * Math.round((lastLng - lng) / 360);
    return [lastLng, lat];
  });
  const enclosesSouthPole = lastLng !== firstLng;
  return enclosesSouthPole ? [...unwrappedRing, [lastLng, -90], [firstLng, -90], ...ring.slice(0, 1)] : unwrappedRing;
};

const buildFeature = (layer: Layer, geometry: Geometry): Feature => ({
  type: 'Feature',
  properties: { layer },
  geometry,
});

const readFeatures = (): Feature[] => {
  const atlas: WorldAtlas = createRequire(import.meta.url)('world-atlas/countries-10m.json');
  const landPolygons = feature(atlas, atlas.objects.land).features.flatMap(({ geometry }) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates : [],
  );
  const borders = mesh(atlas, atlas.objects.countries, (first, second) => first !== second);
  return [
    ...landPolygons.map((rings) => buildFeature('land', { type: 'Polygon', coordinates: rings.map(unwrapRing) })),
    buildFeature('border', borders),
    buildFeature('land', { type: 'Polygon', coordinates: [LISBON_LAND_RING] }),
    buildFeature('river', { type: 'Polygon', coordinates: [TAGUS_RING] }),
  ];
};

const traceLine = (points: [number, number][]): string =>
  `M${points.map(([x, y]) => `${x / VECTOR_UNITS_PER_PIXEL} ${y / VECTOR_UNITS_PER_PIXEL}`).join(' ')}`;

/** Natural Earth's coastlines and borders (public domain), cut into tiles. */
export class Geography {
  private readonly index = new GeoJSONVT(
    { type: 'FeatureCollection', features: readFeatures() },
    {
      maxZoom: MAX_ZOOM,
      indexMaxZoom: 0,
      extent: TILE_SIZE_PX * VECTOR_UNITS_PER_PIXEL,
      tolerance: VECTOR_UNITS_PER_PIXEL,
    },
  );

  traceTile({ z, x, y }: TileAddress): GeographyPaths {
    const features = this.index.getTile(z, x, y)?.features ?? [];
    const traceLayer = (layer: Layer): string =>
      features
        .flatMap(({ type, tags, geometry }) => (type !== POINT_FEATURE_TYPE && tags?.layer === layer ? geometry : []))
        .map(traceLine)
        .join('');
    return { land: traceLayer('land'), border: traceLayer('border'), river: traceLayer('river') };
  }
}
