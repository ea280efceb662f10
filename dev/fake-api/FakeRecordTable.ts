import type { SyncedRecord } from "@/domain/records/synced-record";

/** One account's records of one type. */
export class FakeRecordTable<T extends SyncedRecord> {
  private readonly rows = new Map<string, { record: T; revision: number }>();
  private readonly allocateRevision: () => number;

  constructor(allocateRevision: () => number) {
    this.allocateRevision = allocateRevision;
  }

  findRecord(id: string): T | undefined {
    return this.rows.get(id)?.record;
  }

  /** Returns the records whose revision is in the interval (`since`, `cursor`]. */
  listRecords(since = 0, cursor = Number.POSITIVE_INFINITY): T[] {
    return [...this.rows.values()]
      .filter(({ revision }) => revision > since && revision <= cursor)
      .map(({ record }) => record);
  }

  writeRecord(record: T): void {
    this.rows.set(record.id, { record, revision: this.allocateRevision() });
  }

  /** Returns the stored version of each record that lost or whose `updatedAt` was clamped. */
  mergeRecords(records: T[]): T[] {
    const now = new Date().toISOString();
    return records.flatMap((pushedRecord) => {
      const isClamped = pushedRecord.updatedAt > now;
      const record = isClamped ? { ...pushedRecord, updatedAt: now } : pushedRecord;
      const storedRecord = this.findRecord(record.id);
      if (storedRecord !== undefined && storedRecord.updatedAt >= record.updatedAt) {
        return [storedRecord];
      }
      this.writeRecord(record);
      return isClamped ? [record] : [];
    });
  }
}
