import type { LocalDate } from "@/domain/records/synced-record";
import type { SessionPreview } from "@/domain/sessions/session-preview";
import type { WeekDay } from "@/domain/sessions/week-days";
import { buildWeekDays } from "@/domain/sessions/week-days";
import {
  listLatestSessions,
  listSessionsFrom,
} from "@/lib/database/repositories/session-list-repository";
import {
  loadSessionPreviews,
  SESSION_PREVIEW_TABLES,
} from "@/lib/database/repositories/session-preview-repository";
import type { LocalQuery } from "@/lib/queries/local-query";
import { useLocalQuery } from "@/lib/queries/local-query";

export const RECENT_SESSION_COUNT = 3;

type RecentSessions = { latestPreviews: SessionPreview[]; weekDays: WeekDay[] };

export const useRecentSessionsQuery = (weekStart: LocalDate): LocalQuery<RecentSessions> =>
  useLocalQuery({
    queryKey: ["recentSessions", weekStart],
    tables: SESSION_PREVIEW_TABLES,
    read: async (db) => {
      const latestSessions = await listLatestSessions(db, RECENT_SESSION_COUNT);
      const weekSessions = await listSessionsFrom(db, weekStart);
      return {
        latestPreviews: await loadSessionPreviews(db, latestSessions),
        weekDays: buildWeekDays(weekStart, await loadSessionPreviews(db, weekSessions)),
      };
    },
  });
