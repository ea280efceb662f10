import { z } from 'zod';
import { createTextSchema, latitudeSchema, longitudeSchema, timestampSchema } from './field.schemas.js';
import { syncedRecordSchema } from './synced-record.schema.js';

export const MAX_SPOT_NAME_LENGTH = 60;
export const MAX_SPOT_NOTES_LENGTH = 2000;
export const MAX_EXTERNAL_PLACE_ID_LENGTH = 64;
export const SPOT_TYPES = ['park', 'garden', 'viewpoint', 'waterfront', 'urban', 'home', 'studio', 'other'] as const;

export const spotSchema = syncedRecordSchema
  .extend({
    name: createTextSchema(MAX_SPOT_NAME_LENGTH).min(1),
    type: z.enum(SPOT_TYPES),
    lat: latitudeSchema,
    lng: longitudeSchema,
    notes: createTextSchema(MAX_SPOT_NOTES_LENGTH),
    externalPlaceId: createTextSchema(MAX_EXTERNAL_PLACE_ID_LENGTH).min(1).nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Spot' });

export type Spot = z.infer<typeof spotSchema>;
