import { z } from 'zod';
import { localDateSchema, timestampSchema } from './field.schemas.js';
import { syncedRecordSchema } from './synced-record.schema.js';

export const MAX_GOAL_TARGET = 100;
export const GOAL_TYPES = ['sessionsPerWeek', 'minutesPerWeek', 'newSpotsPerMonth', 'challengesPerMonth'] as const;
export const GOAL_TARGET_UNITS = ['count', 'minutes', 'hours'] as const;

export const goalSchema = syncedRecordSchema
  .extend({
    type: z.enum(GOAL_TYPES),
    target: z.int().min(1).max(MAX_GOAL_TARGET),
    targetUnit: z.enum(GOAL_TARGET_UNITS),
    endsOn: localDateSchema.nullable(),
    archivedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Goal' });

export type Goal = z.infer<typeof goalSchema>;
