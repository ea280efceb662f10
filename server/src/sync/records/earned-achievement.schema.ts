import type { z } from 'zod';
import { slugSchema, timestampSchema } from './field.schemas.js';
import { syncedRecordSchema } from './synced-record.schema.js';

export const earnedAchievementSchema = syncedRecordSchema
  .extend({
    id: slugSchema,
    earnedAt: timestampSchema,
  })
  .meta({ id: 'EarnedAchievement', description: "`id` is the achievement's id in the app's catalogue." });

export type EarnedAchievement = z.infer<typeof earnedAchievementSchema>;
