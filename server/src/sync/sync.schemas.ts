import { z } from 'zod';
import { challengeCompletionSchema } from './records/challenge-completion.schema.js';
import { collectionSchema } from './records/collection.schema.js';
import { earnedAchievementSchema } from './records/earned-achievement.schema.js';
import { goalSchema } from './records/goal.schema.js';
import { photoSchema, pushedPhotoSchema } from './records/photo.schema.js';
import { profileSchema } from './records/profile.schema.js';
import { sessionSchema } from './records/session.schema.js';
import { spotSchema } from './records/spot.schema.js';

const MAX_PUSH_RECORD_COUNT = 500;
/** Fits MAX_PUSH_RECORD_COUNT records with every field at its limit. */
export const MAX_PUSH_BYTES = 8 * 1024 * 1024;

export const changesSchema = z
  .object({
    profile: profileSchema.nullable(),
    sessions: z.array(sessionSchema),
    photos: z.array(photoSchema),
    spots: z.array(spotSchema),
    goals: z.array(goalSchema),
    collections: z.array(collectionSchema),
    completions: z.array(challengeCompletionSchema),
    achievements: z.array(earnedAchievementSchema),
  })
  .meta({ id: 'Changes' });

const recordTypeSchema = changesSchema.keyof().meta({ id: 'RecordType' });

export const RECORD_TYPES = recordTypeSchema.options;

export const pullQuerySchema = z.object({
  since: z.coerce.number().int().min(0).default(0).describe('The `cursor` of the previous pull.'),
});

export const pullResultSchema = z
  .object({ changes: changesSchema, cursor: z.int().min(0), hasMore: z.boolean() })
  .meta({ id: 'PullResult' });

const pushedChangesSchema = changesSchema
  .extend({ photos: z.array(pushedPhotoSchema) })
  .partial()
  .meta({ id: 'PushedChanges', description: `At most ${MAX_PUSH_RECORD_COUNT} records in total.` });

/** The body of POST /sync as OpenAPI describes it. */
export const pushRequestSchema = z.object({ changes: pushedChangesSchema }).meta({ id: 'PushRequest' });

const unvalidatedRecordsSchema = z.array(z.unknown()).default([]);

/** The body of POST /sync with its records unvalidated, so that an invalid record does not fail the request. */
export const pushEnvelopeSchema = z.object({
  changes: z
    .object({
      profile: z
        .looseObject({})
        .nullish()
        .transform((profile) => (profile ? [profile] : [])),
      sessions: unvalidatedRecordsSchema,
      photos: unvalidatedRecordsSchema,
      spots: unvalidatedRecordsSchema,
      goals: unvalidatedRecordsSchema,
      collections: unvalidatedRecordsSchema,
      completions: unvalidatedRecordsSchema,
      achievements: unvalidatedRecordsSchema,
    })
    .refine(
      (changes) =>
        Object.values(changes).reduce((count, records) => count + records.length, 0) <= MAX_PUSH_RECORD_COUNT,
      `has more than ${MAX_PUSH_RECORD_COUNT} records`,
    ),
});

const rejectedRecordSchema = z
  .object({
    recordType: recordTypeSchema,
    id: z.string().describe('As pushed, or empty when the record has no string id.'),
    reason: z.string(),
  })
  .meta({ id: 'RejectedRecord' });

export const pushResultSchema = z
  .object({ changes: changesSchema, rejected: z.array(rejectedRecordSchema) })
  .meta({ id: 'PushResult', description: '`changes` has the stored version of each record that lost or was clamped.' });

export type Changes = z.infer<typeof changesSchema>;
export type RecordType = z.infer<typeof recordTypeSchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullResult = z.infer<typeof pullResultSchema>;
export type PushEnvelope = z.infer<typeof pushEnvelopeSchema>;
export type RejectedRecord = z.infer<typeof rejectedRecordSchema>;
export type PushResult = z.infer<typeof pushResultSchema>;
