import type { z } from 'zod';
import { slugSchema, timestampSchema, uuidSchema } from './field.schemas.js';
import { syncedRecordSchema } from './synced-record.schema.js';

export const challengeCompletionSchema = syncedRecordSchema
  .extend({
    challengeId: slugSchema,
    sessionId: uuidSchema,
    completedAt: timestampSchema,
  })
  .refine(({ id, sessionId }) => id === sessionId, { path: ['sessionId'], error: 'does not equal id' })
  .meta({ id: 'ChallengeCompletion', description: '`id` equals `sessionId`.' });

export type ChallengeCompletion = z.infer<typeof challengeCompletionSchema>;
