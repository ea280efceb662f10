import { Injectable } from '@nestjs/common';
import { Between, DataSource } from 'typeorm';
import { UserEntity } from '../users/user.entity.js';
import { findChanges, type RecordFilters } from './queries/find-changes.js';
import { findNextRevisions } from './queries/find-next-revisions.js';
import type { PullResult } from './sync.schemas.js';

const PAGE_SIZE = 1000;

@Injectable()
export class PullService {
  constructor(private readonly dataSource: DataSource) {}

  pullChanges(userId: string, since: number): Promise<PullResult> {
    // All tables are read from one snapshot, so `cursor` describes exactly the rows returned.
    return this.dataSource.transaction('REPEATABLE READ', async (manager) => {
      const { syncRevision } = await manager.findOneByOrFail(UserEntity, { id: userId });
      const revisions =
        since < syncRevision ? await findNextRevisions(userId, { since, limit: PAGE_SIZE + 1 }, manager) : [];
      const nextPageStart = revisions[PAGE_SIZE];
      const cursor = nextPageStart ? nextPageStart.revision - 1 : syncRevision;

      const pageFilter = { revision: Between(since + 1, cursor) };
      const filters: RecordFilters = new Map(revisions.map(({ recordType }) => [recordType, pageFilter]));
      return { changes: await findChanges(userId, filters, manager), cursor, hasMore: nextPageStart !== undefined };
    });
  }
}
