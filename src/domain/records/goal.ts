import type { LocalDate, SyncedRecord, Timestamp } from "./synced-record";

export const MIN_GOAL_TARGET = 1;
export const MAX_GOAL_TARGET = 100;

export const GOAL_TYPES = [
  "sessionsPerWeek",
  "minutesPerWeek",
  "newSpotsPerMonth",
  "challengesPerMonth",
] as const;

export type GoalType = (typeof GOAL_TYPES)[number];

/** A `minutesPerWeek` goal counts its target in minutes or hours; the other types use "count". */
export type GoalTargetUnit = "count" | "minutes" | "hours";

/** The period follows from `type` and the state from the sessions, so neither is stored. */
export type Goal = SyncedRecord & {
  type: GoalType;
  target: number;
  targetUnit: GoalTargetUnit;
  /** Inclusive. */
  endsOn: LocalDate | null;
  archivedAt: Timestamp | null;
  createdAt: Timestamp;
};
