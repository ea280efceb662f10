import { z } from 'zod';
import { createNumericTextSchema } from '../../validation/numeric-text.js';
import { placeSchema, type PlaceType } from '../places.schemas.js';
import { describeInvalidLine, type ParsedLine } from './parsed-line.js';
import { placeNameSchema, resolvePlaceName } from './place-name.js';

const COLUMN_COUNT = 19;
const QUOTED_COLUMN_PATTERN = /^"[^"]*(""[^"]*)*"$/;
const HISTORICAL_SUFFIX = '(historical)';

const PLACE_TYPES_BY_FEATURE_CODE = new Map<string, PlaceType>([
  ['PRK', 'park'],
  ['GDN', 'garden'],
  ['OBPT', 'viewpoint'],
]);

const recordSchema = z.object({
  geonameid: z.string().regex(/^\d{1,20}$/, 'expected digits'),
  name: placeNameSchema,
  latitude: createNumericTextSchema(placeSchema.shape.lat),
  longitude: createNumericTextSchema(placeSchema.shape.lng),
});

/** GeoNames quotes no column, but a spreadsheet that saves the file may. */
const unquoteColumn = (column: string): string =>
  QUOTED_COLUMN_PATTERN.test(column) ? column.slice(1, -1).replaceAll('""', '"') : column;

/** Parses one row of the tab-separated `geoname` table. */
export const parseGeoNamesLine = (line: string): ParsedLine => {
  const columns = line.split('\t').map((column) => unquoteColumn(column.trim()));
  if (columns.length < COLUMN_COUNT || columns.slice(COLUMN_COUNT).some((column) => column !== '')) {
    return { kind: 'malformed', message: `expected ${COLUMN_COUNT} tab-separated columns, found ${columns.length}` };
  }
  const [geonameid, rawName, , , latitude, longitude, , featureCode = ''] = columns;
  const type = PLACE_TYPES_BY_FEATURE_CODE.get(featureCode.toUpperCase());
  if (!type) {
    return { kind: 'skipped', reason: 'otherType' };
  }
  const { data: record, error } = recordSchema.safeParse({ geonameid, name: rawName, latitude, longitude });
  if (error) {
    return describeInvalidLine(error);
  }
  const id = `geonames_${record.geonameid}`;
  if (record.name.endsWith(HISTORICAL_SUFFIX)) {
    return { kind: 'skipped', reason: 'historical', closedPlaceId: id };
  }
  const name = resolvePlaceName(record.name, type);
  if (!name) {
    return { kind: 'skipped', reason: 'unnamed' };
  }
  const { latitude: lat, longitude: lng } = record;
  return { kind: 'place', place: { id, name, type, lat, lng, dataSource: 'geonames', mergeRadiusMeters: null } };
};
