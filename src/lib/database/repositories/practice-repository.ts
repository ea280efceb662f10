import { asc, eq } from "drizzle-orm";
import type { InsightSession } from "@/domain/insights/insights";
import { buildPracticeHistory, type PracticeEntry } from "@/domain/progress/practice-history";
import { getSessionDate } from "@/domain/time/local-date";
import type { Database } from "@/lib/database/local-store";
import { sessions } from "@/lib/database/schema/sessions";

/** Returns every saved session, oldest first, without its text and JSON columns. */
export const listPracticeHistory = async (db: Database): Promise<PracticeEntry[]> => {
  const { id, startedAt, utcOffsetMinutes, durationMin, medium, setting, spotId, challengeId } =
    sessions;
  const rows = await db
    .select({ id, startedAt, utcOffsetMinutes, durationMin, medium, setting, spotId, challengeId })
    .from(sessions)
    .where(eq(sessions.deleted, false))
    .orderBy(asc(startedAt), asc(id));
  return buildPracticeHistory(rows);
};

/** Returns every saved session, unordered, with the columns that insights aggregate. */
export const listInsightSessions = async (db: Database): Promise<InsightSession[]> => {
  const { id, startedAt, utcOffsetMinutes, durationMin, medium, challengeId, themes, palette } =
    sessions;
  const rows = await db
    .select({ id, startedAt, utcOffsetMinutes, durationMin, medium, challengeId, themes, palette })
    .from(sessions)
    .where(eq(sessions.deleted, false));
  return rows.map((row) => ({ date: getSessionDate(row), ...row }));
};
