import { z } from 'zod';
import { formatIssues } from '../validation/format-issues.js';
import { PUSHED_RECORD_SCHEMAS } from './record-types.js';
import type { SyncedRecord } from './records/synced-record.schema.js';
import { type PushEnvelope, RECORD_TYPES, type RecordType, type RejectedRecord } from './sync.schemas.js';

export type RecordBatch = { recordType: RecordType; records: SyncedRecord[] };

const recordIdSchema = z.object({ id: z.string() }).catch({ id: '' });

const validateBatch = (
  userId: string,
  recordType: RecordType,
  inputs: unknown[],
): RecordBatch & { rejected: RejectedRecord[] } => {
  const recordsById = new Map<string, SyncedRecord>();
  const rejected: RejectedRecord[] = [];
  const rejectInput = (input: unknown, reason: string): void => {
    rejected.push({ recordType, id: recordIdSchema.parse(input).id, reason });
  };

  for (const input of inputs) {
    const { data: record, error } = PUSHED_RECORD_SCHEMAS[recordType].safeParse(input);
    if (error) {
      rejectInput(input, formatIssues(error));
    } else if (recordType === 'profile' && record.id !== userId) {
      rejectInput(input, `id: does not equal the user's id ${userId}`);
    } else if (recordsById.has(record.id)) {
      rejectInput(input, 'id: duplicates an earlier record in this push');
    } else {
      recordsById.set(record.id, record);
    }
  }
  return { recordType, records: [...recordsById.values()], rejected };
};

/** Partitions `changes` into non-empty batches of valid records and the rejections of the others. */
export const validateChanges = (
  userId: string,
  changes: PushEnvelope['changes'],
): { batches: RecordBatch[]; rejected: RejectedRecord[] } => {
  const results = RECORD_TYPES.map((recordType) => validateBatch(userId, recordType, changes[recordType]));
  return {
    batches: results.filter(({ records }) => records.length > 0),
    rejected: results.flatMap(({ rejected }) => rejected),
  };
};
