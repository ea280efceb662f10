import type { PracticeEntry } from "@/domain/progress/practice-history";
import { listPracticeHistory } from "@/lib/database/repositories/practice-repository";
import { sessions } from "@/lib/database/schema/sessions";
import { type LocalQuery, useLocalQuery } from "@/lib/queries/local-query";

/** Every consumer shares this query, so the history is read once per change. */
export const usePracticeHistoryQuery = (): LocalQuery<PracticeEntry[]> =>
  useLocalQuery({ queryKey: ["practiceHistory"], tables: [sessions], read: listPracticeHistory });
