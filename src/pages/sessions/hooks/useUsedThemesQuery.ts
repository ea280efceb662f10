import { listUsedThemes } from "@/lib/database/repositories/session-list-repository";
import { sessions } from "@/lib/database/schema/sessions";
import type { LocalQuery } from "@/lib/queries/local-query";
import { useLocalQuery } from "@/lib/queries/local-query";

/** The themes of the latest `sessionCount` sessions, or of all, the most frequent first. */
export const useUsedThemesQuery = (sessionCount?: number): LocalQuery<string[]> =>
  useLocalQuery({
    queryKey: ["usedThemes", sessionCount],
    tables: [sessions],
    read: (db) => listUsedThemes(db, sessionCount),
  });
