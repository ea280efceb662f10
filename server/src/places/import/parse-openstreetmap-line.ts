import type { PlaceRow } from '../place.entity.js';
import type { PlaceType } from '../places.schemas.js';
import { locateArea } from './locate-area.js';
import { type Feature, featureSchema } from './openstreetmap-feature.js';
import { describeInvalidLine, type ParsedLine } from './parsed-line.js';
import { resolvePlaceName } from './place-name.js';

/** Starts each record of a GeoJSON text sequence (RFC 8142). */
const RECORD_SEPARATOR = '\x1E';
/** Reaches a node at an area's gate or across its boundary road. */
const MERGE_MARGIN_METERS = 100;
const PRIVATE_ACCESS_VALUES = ['private', 'no', 'residents', 'members'];
const PRIVATE_GARDEN_TYPES = ['private', 'residential'];

type Tags = Feature['properties'];
type Location = Pick<PlaceRow, 'lat' | 'lng' | 'mergeRadiusMeters'>;

const getTaggedName = (tags: Tags): string => tags.name || tags['name:en'] || '';

const getPlaceType = (tags: Tags): PlaceType | undefined => {
  const leisureType = tags.leisure === 'park' || tags.leisure === 'garden' ? tags.leisure : undefined;
  if (leisureType && getTaggedName(tags)) {
    return leisureType;
  }
  return tags.tourism === 'viewpoint' ? 'viewpoint' : leisureType;
};

const isPrivate = (tags: Tags): boolean =>
  PRIVATE_ACCESS_VALUES.includes(tags.access ?? '') || PRIVATE_GARDEN_TYPES.includes(tags['garden:type'] ?? '');

const locateGeometry = (geometry: Feature['geometry']): Location | undefined => {
  switch (geometry?.type) {
    case 'Point': {
      const [lng, lat] = geometry.coordinates;
      return { lat, lng, mergeRadiusMeters: null };
    }
    case 'Polygon':
    case 'MultiPolygon': {
      const { lat, lng, radiusMeters } = locateArea(
        geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
      );
      return { lat, lng, mergeRadiusMeters: Math.ceil(radiusMeters) + MERGE_MARGIN_METERS };
    }
    default:
      return undefined;
  }
};

const convertFeature = ({ geometry, properties: tags }: Feature): ParsedLine => {
  const id = `osm_${tags['@type']}_${tags['@id']}`;
  const type = getPlaceType(tags);
  if (!type) {
    return { kind: 'skipped', reason: 'otherType' };
  }
  if (isPrivate(tags)) {
    return { kind: 'skipped', reason: 'private', closedPlaceId: id };
  }
  const name = resolvePlaceName(getTaggedName(tags), type);
  if (!name) {
    return { kind: 'skipped', reason: 'unnamed' };
  }
  const location = locateGeometry(geometry);
  if (!location) {
    return { kind: 'skipped', reason: 'unsupportedGeometry' };
  }
  return { kind: 'place', place: { id, name, type, dataSource: 'openstreetmap', ...location } };
};

/** Parses one record of `osmium export -f geojsonseq`. */
export const parseOpenStreetMapLine = (line: string): ParsedLine => {
  let record: unknown;
  try {
    record = JSON.parse(line.replace(RECORD_SEPARATOR, '').trim());
  } catch (error) {
    return { kind: 'malformed', message: `expected one GeoJSON feature per line; ${String(error)}` };
  }
  const { data: feature, error } = featureSchema.safeParse(record);
  return error ? describeInvalidLine(error) : convertFeature(feature);
};
