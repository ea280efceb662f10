import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, In } from 'typeorm';
import { allocateRevisions } from './queries/allocate-revisions.js';
import { findChanges, type RecordFilters } from './queries/find-changes.js';
import { upsertNewerRows } from './queries/upsert-newer-rows.js';
import type { SyncedRecord } from './records/synced-record.schema.js';
import type { PushEnvelope, PushResult } from './sync.schemas.js';
import { type RecordBatch, validateChanges } from './validate-changes.js';

@Injectable()
export class PushService {
  constructor(private readonly dataSource: DataSource) {}

  pushChanges(userId: string, changes: PushEnvelope['changes']): Promise<PushResult> {
    const { batches, rejected } = validateChanges(userId, changes);
    return this.dataSource.transaction(async (manager) => {
      const filters: RecordFilters = new Map();
      for (const batch of batches) {
        const staleIds = await this.writeBatch(userId, batch, manager);
        if (staleIds.length > 0) {
          filters.set(batch.recordType, { id: In(staleIds) });
        }
      }
      return { changes: await findChanges(userId, filters, manager), rejected };
    });
  }

  /** Returns the ids whose pushed version is stale: it lost to the stored one, or its `updatedAt` was clamped. */
  private async writeBatch(
    userId: string,
    { recordType, records }: RecordBatch,
    manager: EntityManager,
  ): Promise<string[]> {
    const firstRevision = await allocateRevisions(userId, records.length, manager);
    const now = new Date();
    const isFutureDated = (record: SyncedRecord): boolean => new Date(record.updatedAt) > now;

    const rows = records.map((record, index) => ({
      ...record,
      userId,
      updatedAt: isFutureDated(record) ? now.toISOString() : record.updatedAt,
      revision: firstRevision + index,
      receivedAt: now,
    }));
    const writtenIds = await upsertNewerRows(recordType, rows, manager);
    return records.filter((record) => !writtenIds.has(record.id) || isFutureDated(record)).map(({ id }) => id);
  }
}
