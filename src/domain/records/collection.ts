import type { SyncedRecord, Timestamp } from "./synced-record";

export const MAX_COLLECTION_NAME_LENGTH = 40;

export type Collection = SyncedRecord & {
  name: string;
  createdAt: Timestamp;
};
