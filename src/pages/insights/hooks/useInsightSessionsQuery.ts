import type { InsightSession } from "@/domain/insights/insights";
import { listInsightSessions } from "@/lib/database/repositories/practice-repository";
import { sessions } from "@/lib/database/schema/sessions";
import { type LocalQuery, useLocalQuery } from "@/lib/queries/local-query";

export const useInsightSessionsQuery = (): LocalQuery<InsightSession[]> =>
  useLocalQuery({ queryKey: ["insightSessions"], tables: [sessions], read: listInsightSessions });
