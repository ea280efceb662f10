import type { Medium } from "./medium";
import type { SyncedRecord, Timestamp } from "./synced-record";

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_ARTIST_STATEMENT_LENGTH = 1000;

export const UNIT_SYSTEMS = ["metric", "imperial"] as const;

export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** `id` is the user's id. An account has no profile until onboarding ends. */
export type Profile = SyncedRecord & {
  displayName: string;
  media: Medium[];
  /** "HH:mm" in device time, or null when the daily reminder is off. */
  reminderTime: string | null;
  /** IANA name. */
  timezone: string;
  unitSystem: UnitSystem;
  artistStatement: string;
  onboardedAt: Timestamp;
};
