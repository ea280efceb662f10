import type { z } from 'zod';
import { createTextSchema, timestampSchema } from './field.schemas.js';
import { syncedRecordSchema } from './synced-record.schema.js';

export const MAX_COLLECTION_NAME_LENGTH = 40;

export const collectionSchema = syncedRecordSchema
  .extend({
    name: createTextSchema(MAX_COLLECTION_NAME_LENGTH).min(1),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Collection' });

export type Collection = z.infer<typeof collectionSchema>;
