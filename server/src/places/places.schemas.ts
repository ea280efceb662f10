import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../sync/records/field.schemas.js';
import { MAX_EXTERNAL_PLACE_ID_LENGTH } from '../sync/records/spot.schema.js';
import { createNumericTextSchema } from '../validation/numeric-text.js';

export const PLACE_TYPES = ['park', 'garden', 'viewpoint'] as const;
export const PLACE_DATA_SOURCES = ['seed', 'openstreetmap', 'geonames'] as const;
/** OpenStreetMap's limit for a tag value. */
export const MAX_PLACE_NAME_LENGTH = 255;
const MAX_RADIUS_METERS = 3000;

const placeTypeSchema = z.enum(PLACE_TYPES).meta({ id: 'PlaceType' });

export const placeSchema = z
  .object({
    id: z.string().min(1).max(MAX_EXTERNAL_PLACE_ID_LENGTH).describe('Stable across imports and seed edits.'),
    name: z.string().min(1).max(MAX_PLACE_NAME_LENGTH),
    type: placeTypeSchema,
    lat: latitudeSchema,
    lng: longitudeSchema,
    dataSource: z.enum(PLACE_DATA_SOURCES).meta({ id: 'PlaceDataSource' }),
  })
  .meta({ id: 'Place' });

export const placeListSchema = z.array(placeSchema);

export const nearbyQuerySchema = z.object({
  lat: createNumericTextSchema(latitudeSchema),
  lng: createNumericTextSchema(longitudeSchema),
  radius: createNumericTextSchema(z.number().min(1).max(MAX_RADIUS_METERS))
    .default(MAX_RADIUS_METERS)
    .describe(`In metres. The default is ${MAX_RADIUS_METERS}.`),
  type: placeTypeSchema.optional(),
});

export type Place = z.infer<typeof placeSchema>;
export type PlaceType = Place['type'];
export type Coordinates = Pick<Place, 'lat' | 'lng'>;
export type NearbyQuery = z.infer<typeof nearbyQuerySchema>;
