import type { Medium } from "./medium";
import type { SyncedRecord, Timestamp } from "./synced-record";

export const MIN_SESSION_MINUTES = 1;
export const MAX_SESSION_MINUTES = 720;
export const MAX_SESSION_TITLE_LENGTH = 80;
export const MAX_SESSION_NOTES_LENGTH = 2000;
export const MAX_THEME_COUNT = 10;
export const MAX_THEME_LENGTH = 24;
export const MAX_SWATCH_COUNT = 6;

export const SESSION_SETTINGS = ["indoor", "outdoor"] as const;

export type SessionSetting = (typeof SESSION_SETTINGS)[number];

type SessionFields = {
  startedAt: Timestamp;
  pausedSeconds: number;
  /** Minutes east of UTC at `startedAt`. It fixes the session's local date. */
  utcOffsetMinutes: number;
  title: string | null;
  medium: Medium;
  themes: string[];
  /** Lowercase "#rrggbb" values. */
  palette: string[];
  notes: string;
  /** Stays set when the spot is deleted, so the session keeps its new-spot XP. */
  spotId: string | null;
  setting: SessionSetting;
  lat: number | null;
  lng: number | null;
  challengeId: string | null;
};

/** A completed, saved session. */
export type Session = SyncedRecord &
  SessionFields & {
    endedAt: Timestamp;
    durationMin: number;
  };

/**
 * A session that is not saved yet; it never leaves the device. Its timer is paused when
 * `pausedAt` is set, and it is waiting in the session form when `endedAt` is set.
 */
export type SessionDraft = SessionFields & {
  id: string;
  /** A device holds at most one draft of each origin. */
  origin: "timer" | "past";
  pausedAt: Timestamp | null;
  endedAt: Timestamp | null;
};
