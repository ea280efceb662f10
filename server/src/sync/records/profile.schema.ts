import { z } from 'zod';
import { createArraySchema, createTextSchema, MEDIA, mediumSchema, timestampSchema } from './field.schemas.js';
import { syncedRecordSchema } from './synced-record.schema.js';

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_ARTIST_STATEMENT_LENGTH = 1000;
export const MAX_TIMEZONE_LENGTH = 64;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

export const profileSchema = syncedRecordSchema
  .extend({
    displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1),
    media: createArraySchema(mediumSchema, MEDIA.length),
    reminderTime: z
      .string()
      .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'expected HH:mm')
      .nullable(),
    timezone: createTextSchema(MAX_TIMEZONE_LENGTH).min(1),
    unitSystem: z.enum(UNIT_SYSTEMS),
    artistStatement: createTextSchema(MAX_ARTIST_STATEMENT_LENGTH),
    onboardedAt: timestampSchema,
  })
  .meta({ id: 'Profile', description: "`id` is the user's id." });

export type Profile = z.infer<typeof profileSchema>;
