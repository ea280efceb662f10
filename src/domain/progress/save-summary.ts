import { ACHIEVEMENTS, type Achievement } from "@/domain/achievements/achievement-catalogue";
import type { AchievementRecords } from "@/domain/achievements/achievement-progress";
import { calculateGoalProgress } from "@/domain/goals/goal-progress";
import type { Goal } from "@/domain/records/goal";
import type { Session } from "@/domain/records/session";
import type { LocalDate } from "@/domain/records/synced-record";
import { buildPracticeHistory, type PracticeEntry } from "./practice-history";
import { calculateLevel, calculateSessionXp, calculateTotalXp, type SessionXp } from "./xp";

type SaveSummaryInput = {
  session: Session;
  /** Includes `session`. */
  history: PracticeEntry[];
  goals: Goal[];
  earned: AchievementRecords["earned"];
  today: LocalDate;
};

export type SaveSummary = {
  sessionXp: SessionXp;
  totalXp: number;
  isNewLevel: boolean;
  achievedGoals: Goal[];
  newAchievements: Achievement[];
};

/** Compares progress with and without `session`, so that each milestone is reported once. */
export const buildSaveSummary = ({
  session,
  history,
  goals,
  earned,
  today,
}: SaveSummaryInput): SaveSummary => {
  const previousHistory = buildPracticeHistory(history.filter((entry) => entry.id !== session.id));
  // A backdated session can take the new-spot bonus from a later one, which gains no XP.
  const isFirstAtSpot =
    session.spotId !== null && previousHistory.every((entry) => entry.spotId !== session.spotId);
  const sessionXp = calculateSessionXp({ ...session, isFirstAtSpot });
  const totalXp = calculateTotalXp(history);

  return {
    sessionXp,
    totalXp,
    isNewLevel: calculateLevel(totalXp).level > calculateLevel(totalXp - sessionXp.totalXp).level,
    achievedGoals: goals.filter(
      (goal) =>
        calculateGoalProgress(goal, history, today).state === "achieved" &&
        calculateGoalProgress(goal, previousHistory, today).state !== "achieved",
    ),
    newAchievements: ACHIEVEMENTS.filter((achievement) =>
      earned.some(({ id, earnedAt }) => id === achievement.id && earnedAt >= session.updatedAt),
    ),
  };
};
