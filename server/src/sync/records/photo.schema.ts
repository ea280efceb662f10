import { z } from 'zod';
import { MAX_PHOTO_EDGE_PX } from '../../photos/photo-format.js';
import { createArraySchema, createTextSchema, timestampSchema, uuidSchema } from './field.schemas.js';
import { syncedRecordSchema } from './synced-record.schema.js';

export const MAX_ORDER_KEY_LENGTH = 1024;
export const MAX_ARTWORK_TITLE_LENGTH = 80;
export const MAX_ARTWORK_SURFACE_LENGTH = 40;
export const MAX_ARTWORK_DIMENSIONS_LENGTH = 40;
export const PHOTO_TYPES = ['scene', 'progress', 'finished'] as const;
const MAX_COLLECTIONS_PER_PHOTO = 200;

const edgeLengthSchema = z.int().min(1).max(MAX_PHOTO_EDGE_PX);
const orderKeySchema = createTextSchema(MAX_ORDER_KEY_LENGTH).min(1);

export const pushedPhotoSchema = syncedRecordSchema
  .extend({
    sessionId: uuidSchema,
    width: edgeLengthSchema,
    height: edgeLengthSchema,
    takenAt: timestampSchema,
    photoType: z.enum(PHOTO_TYPES),
    sessionOrder: orderKeySchema,
    inPortfolio: z.boolean(),
    portfolioOrder: orderKeySchema.nullable(),
    artworkTitle: createTextSchema(MAX_ARTWORK_TITLE_LENGTH).nullable(),
    artworkSurface: createTextSchema(MAX_ARTWORK_SURFACE_LENGTH).nullable(),
    artworkDimensions: createTextSchema(MAX_ARTWORK_DIMENSIONS_LENGTH).nullable(),
    collectionIds: createArraySchema(uuidSchema, MAX_COLLECTIONS_PER_PHOTO),
  })
  .meta({ id: 'PushedPhoto' });

export const photoSchema = pushedPhotoSchema
  .extend({ storageKey: z.string().nullable().describe('Set at upload and cleared when the files are purged.') })
  .meta({ id: 'Photo' });

export type Photo = z.infer<typeof photoSchema>;
