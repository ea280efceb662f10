/** An instant as `Date.prototype.toISOString` writes it, so string order is time order. */
export type Timestamp = string;

/** A calendar date, "YYYY-MM-DD". */
export type LocalDate = string;

export type SyncedRecord = {
  id: string;
  updatedAt: Timestamp;
  deleted: boolean;
};

/** The fields that a caller supplies when it creates a record. */
export type NewRecord<T extends SyncedRecord> = Omit<T, "updatedAt" | "deleted">;

/** The fields that a caller may change on an existing record. */
export type RecordPatch<T extends SyncedRecord> = Partial<Omit<T, keyof SyncedRecord>>;
