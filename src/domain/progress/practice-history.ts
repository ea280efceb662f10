import uniqBy from "lodash/uniqBy";
import type { Session } from "@/domain/records/session";
import type { LocalDate } from "@/domain/records/synced-record";
import { getSessionDate } from "@/domain/time/local-date";

type PracticeFields = Pick<
  Session,
  | "id"
  | "startedAt"
  | "utcOffsetMinutes"
  | "durationMin"
  | "medium"
  | "setting"
  | "spotId"
  | "challengeId"
>;

/** A saved session, reduced to what XP, streaks, goals and achievements depend on. */
export type PracticeEntry = PracticeFields & { date: LocalDate; isFirstAtSpot: boolean };

/** `sessions` must be ordered oldest first; the result keeps that order. */
export const buildPracticeHistory = (sessions: PracticeFields[]): PracticeEntry[] => {
  const firstSessions = new Set(uniqBy(sessions, "spotId"));
  return sessions.map((session) => ({
    ...session,
    date: getSessionDate(session),
    isFirstAtSpot: session.spotId !== null && firstSessions.has(session),
  }));
};
