import type { SyncedRecord, Timestamp } from "./synced-record";

/** `id` equals `sessionId`: a completion is written and deleted with its session. */
export type ChallengeCompletion = SyncedRecord & {
  challengeId: string;
  sessionId: string;
  completedAt: Timestamp;
};
