import { buildSaveSummary, type SaveSummary } from "@/domain/progress/save-summary";
import type { LocalPhoto } from "@/domain/records/photo";
import type { Session } from "@/domain/records/session";
import { findCoverPhotos } from "@/lib/database/repositories/photo-repository";
import { findSession } from "@/lib/database/repositories/session-repository";
import { photos } from "@/lib/database/schema/photos";
import { sessions } from "@/lib/database/schema/sessions";
import { useAchievementRecordsQuery } from "@/lib/progress/useAchievementRecordsQuery";
import { useGoalsQuery } from "@/lib/progress/useGoalsQuery";
import { combineQueries } from "@/lib/queries/combine-queries";
import { type LocalQuery, useLocalQuery } from "@/lib/queries/local-query";
import { useToday } from "@/shared/hooks/useToday";

type SaveSummaryData = {
  session: Session;
  coverPhoto: LocalPhoto | undefined;
  summary: SaveSummary;
};

export const useSaveSummaryQuery = (sessionId: string): LocalQuery<SaveSummaryData | null> => {
  const today = useToday();
  const sessionQuery = useLocalQuery({
    queryKey: ["saveSummarySession", sessionId],
    tables: [sessions, photos],
    read: async (db) => {
      const session = await findSession(db, sessionId);
      const coverPhotos = await findCoverPhotos(db, [sessionId]);
      return session && { session, coverPhoto: coverPhotos[sessionId] };
    },
  });
  const progressQuery = combineQueries(
    useGoalsQuery(),
    useAchievementRecordsQuery(),
    (goalsData, { earned }) => ({ ...goalsData, earned }),
  );

  return combineQueries(sessionQuery, progressQuery, (saved, progress) => {
    if (saved === null) {
      return null;
    }
    // The shared history can still be refreshing after the save.
    if (!progress.history.some(({ id }) => id === sessionId)) {
      return undefined;
    }
    return { ...saved, summary: buildSaveSummary({ ...progress, session: saved.session, today }) };
  });
};
