import type { LocalDate } from "@/domain/records/synced-record";
import { countDaysBetween } from "@/domain/time/local-date";
import { getPeriod } from "@/domain/time/period";
import { clampToGoalEnd, GOAL_PERIOD_UNITS, type GoalProgress } from "./goal-progress";

export type GoalPace = {
  /** Includes `today`. */
  remainingDayCount: number;
  remainingAmount: number;
  /** The amount on each remaining day that reaches the target, rounded up. */
  dailyAmount: number;
  /** The longest interval in days at which one unit each time reaches the target; 0 if none does. */
  intervalDayCount: number;
};

/** `progress` must be that of an ongoing goal. */
export const calculateGoalPace = (progress: GoalProgress, today: LocalDate): GoalPace => {
  const { goal, amount, targetAmount } = progress;
  const { endDate } = getPeriod(GOAL_PERIOD_UNITS[goal.type], today);
  const remainingDayCount = countDaysBetween(today, clampToGoalEnd(goal, endDate)) + 1;
  const remainingAmount = Math.max(0, targetAmount - amount);
  return {
    remainingDayCount,
    remainingAmount,
    dailyAmount: Math.ceil(remainingAmount / remainingDayCount),
    intervalDayCount: Math.floor(remainingDayCount / Math.max(1, remainingAmount)),
  };
};
