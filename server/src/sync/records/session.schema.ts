import { z } from 'zod';
import {
  createArraySchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  mediumSchema,
  slugSchema,
  timestampSchema,
  uuidSchema,
} from './field.schemas.js';
import { syncedRecordSchema } from './synced-record.schema.js';

export const MAX_SESSION_MINUTES = 720;
export const MAX_SESSION_TITLE_LENGTH = 80;
export const MAX_SESSION_NOTES_LENGTH = 2000;
export const MAX_THEME_COUNT = 10;
export const MAX_THEME_LENGTH = 24;
export const MAX_SWATCH_COUNT = 6;
export const SESSION_SETTINGS = ['indoor', 'outdoor'] as const;
const MAX_UTC_OFFSET_MINUTES = 18 * 60;

const swatchSchema = z
  .string()
  .toLowerCase()
  .regex(/^#[0-9a-f]{6}$/, 'expected #rrggbb');

export const sessionSchema = syncedRecordSchema
  .extend({
    startedAt: timestampSchema,
    endedAt: timestampSchema,
    pausedSeconds: z.int32().min(0),
    durationMin: z.int().min(1).max(MAX_SESSION_MINUTES),
    utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
    title: createTextSchema(MAX_SESSION_TITLE_LENGTH).nullable(),
    medium: mediumSchema,
    themes: createArraySchema(createTextSchema(MAX_THEME_LENGTH).min(1), MAX_THEME_COUNT),
    palette: createArraySchema(swatchSchema, MAX_SWATCH_COUNT),
    notes: createTextSchema(MAX_SESSION_NOTES_LENGTH),
    spotId: uuidSchema.nullable(),
    setting: z.enum(SESSION_SETTINGS),
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    challengeId: slugSchema.nullable(),
  })
  .refine(({ startedAt, endedAt }) => Date.parse(endedAt) >= Date.parse(startedAt), {
    path: ['endedAt'],
    error: 'is before startedAt',
  })
  .meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;
