import sortBy from "lodash/sortBy";
import type { InsightSession } from "@/domain/insights/insights";
import { buildPracticeHistory, type PracticeEntry } from "@/domain/progress/practice-history";
import type { Session } from "@/domain/records/session";
import type { LocalDate } from "@/domain/records/synced-record";
import { buildSession } from "./records";

/** A session that starts at 09:00 local time on `date`. */
export const buildSessionOn = (date: LocalDate, overrides: Partial<Session> = {}): Session =>
  buildSession({ startedAt: `${date}T08:00:00.000Z`, ...overrides });

export const buildSessionsOn = (dates: LocalDate[]): Session[] =>
  dates.map((date) => buildSessionOn(date));

export const buildHistory = (sessions: Session[]): PracticeEntry[] =>
  buildPracticeHistory(sortBy(sessions, "startedAt"));

export const buildInsightSession = (
  date: LocalDate,
  overrides: Partial<Session> = {},
): InsightSession => ({
  ...buildSessionOn(date, overrides),
  date,
});
