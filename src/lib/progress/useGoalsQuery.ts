import type { PracticeEntry } from "@/domain/progress/practice-history";
import type { Goal } from "@/domain/records/goal";
import { listGoals } from "@/lib/database/repositories/goal-repository";
import { goals as goalsTable } from "@/lib/database/schema/goals";
import { combineQueries } from "@/lib/queries/combine-queries";
import { type LocalQuery, useLocalQuery } from "@/lib/queries/local-query";
import { usePracticeHistoryQuery } from "./usePracticeHistoryQuery";

export type GoalsData = { goals: Goal[]; history: PracticeEntry[] };

/** Returns every goal, with the history that its progress is calculated from. */
export const useGoalsQuery = (): LocalQuery<GoalsData> =>
  combineQueries(
    useLocalQuery({ queryKey: ["goals"], tables: [goalsTable], read: listGoals }),
    usePracticeHistoryQuery(),
    (goals, history) => ({ goals, history }),
  );
