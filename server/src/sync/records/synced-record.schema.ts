import { z } from 'zod';
import { timestampSchema, uuidSchema } from './field.schemas.js';

export const syncedRecordSchema = z.object({
  id: uuidSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});

export type SyncedRecord = z.infer<typeof syncedRecordSchema>;
