import { and, desc, eq, gte, lt, type SQL, sql } from "drizzle-orm";
import type { Session } from "@/domain/records/session";
import type { LocalDate } from "@/domain/records/synced-record";
import type { SessionPreview } from "@/domain/sessions/session-preview";
import { getSessionMonthStart } from "@/domain/sessions/session-preview";
import type { SessionFilter } from "@/domain/sessions/session-search";
import { searchSessions } from "@/domain/sessions/session-search";
import { shiftDate } from "@/domain/time/local-date";
import type { Database } from "@/lib/database/local-store";
import { sessions } from "@/lib/database/schema/sessions";
import { loadSessionPreviews } from "./session-preview-repository";

const MIN_PAGE_SIZE = 30;
const NO_LIMIT = -1;

/** `nextCursor` is the first date that the page covers, or null on the last page. */
export type SessionPage = { previews: SessionPreview[]; nextCursor: LocalDate | null };

type SessionBatch = { batch: Session[]; nextCursor: LocalDate | null };

const isLive = eq(sessions.deleted, false);
const newestFirst = [desc(sessions.startedAt), desc(sessions.id)];
const sessionDate = sql`date(${sessions.startedAt}, ${sessions.utcOffsetMinutes} || ' minutes')`;

// A local date is within a day of its UTC date. The bound on startedAt lets SQLite use its index.
const isOnOrAfter = (date: LocalDate | null): SQL | undefined =>
  date === null
    ? undefined
    : and(gte(sessions.startedAt, shiftDate(date, -1)), gte(sessionDate, date));

const isBefore = (date: LocalDate | null): SQL | undefined =>
  date === null
    ? undefined
    : and(lt(sessions.startedAt, shiftDate(date, 1)), lt(sessionDate, date));

const matchesFilter = ({ medium, spotId, theme }: SessionFilter): SQL | undefined =>
  and(
    medium === null ? undefined : eq(sessions.medium, medium),
    spotId === null ? undefined : eq(sessions.spotId, spotId),
    theme === null ? undefined : sql`${theme} in (select value from json_each(${sessions.themes}))`,
  );

export const listLatestSessions = (db: Database, sessionCount: number): Promise<Session[]> =>
  db
    .select()
    .from(sessions)
    .where(isLive)
    .orderBy(...newestFirst)
    .limit(sessionCount);

/** Returns the sessions on or after `startDate`, newest first. */
export const listSessionsFrom = (db: Database, startDate: LocalDate): Promise<Session[]> =>
  db
    .select()
    .from(sessions)
    .where(and(isLive, isOnOrAfter(startDate)))
    .orderBy(...newestFirst);

/** Reads MIN_PAGE_SIZE sessions before `cursor`, and the rest of the last one's month. */
const readWholeMonths = async (
  db: Database,
  filter: SessionFilter,
  cursor: LocalDate | null,
): Promise<SessionBatch> => {
  const isCandidate = and(isLive, matchesFilter(filter), isBefore(cursor));
  const [lastSession] = await db
    .select()
    .from(sessions)
    .where(isCandidate)
    .orderBy(...newestFirst)
    .limit(1)
    .offset(MIN_PAGE_SIZE - 1);
  const nextCursor = lastSession === undefined ? null : getSessionMonthStart(lastSession);
  const batch = await db
    .select()
    .from(sessions)
    .where(and(isCandidate, isOnOrAfter(nextCursor)))
    .orderBy(...newestFirst);
  return { batch, nextCursor };
};

/**
 * Reads the matching sessions before `cursor`, newest first. A page holds whole months, so each
 * month's totals are complete. The search runs in JavaScript because SQLite cannot ignore accents.
 */
export const readSessionPage = async (
  db: Database,
  filter: SessionFilter,
  cursor: LocalDate | null,
): Promise<SessionPage> => {
  const matches: Session[] = [];
  let nextCursor = cursor;
  do {
    const result = await readWholeMonths(db, filter, nextCursor);
    matches.push(...searchSessions(result.batch, filter.searchText));
    nextCursor = result.nextCursor;
  } while (nextCursor !== null && matches.length < MIN_PAGE_SIZE);
  return { previews: await loadSessionPreviews(db, matches), nextCursor };
};

/** Returns the themes of the latest `sessionCount` sessions, the most frequent first. */
export const listUsedThemes = async (db: Database, sessionCount = NO_LIMIT): Promise<string[]> => {
  const latest = db
    .select({ themes: sessions.themes })
    .from(sessions)
    .where(isLive)
    .orderBy(...newestFirst)
    .limit(sessionCount);
  const rows = await db.values<[string]>(sql`
    select theme.value from ${latest} as latest, json_each(latest.themes) as theme
    group by theme.value order by count(*) desc, theme.value`);
  return rows.map(([theme]) => theme);
};
