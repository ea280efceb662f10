import type { SyncedRecord, Timestamp } from "./synced-record";

/** `id` is the catalogue id, so two devices that earn one achievement write one record. */
export type EarnedAchievement = SyncedRecord & {
  earnedAt: Timestamp;
};
