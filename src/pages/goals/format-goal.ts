import type { GoalPace } from "@/domain/goals/goal-pace";
import type { GoalType } from "@/domain/records/goal";
import { formatNumber } from "@/lib/i18n/format-number";
import { i18n } from "@/lib/i18n/i18n";

/** "3 sessions" or "75 min" */
export const formatGoalAmount = (type: GoalType, amount: number): string =>
  i18n.t(`goals.amounts.${type}`, { count: amount, amount: formatNumber(amount) });

export const formatGoalPace = (type: GoalType, pace: GoalPace): string => {
  const { remainingAmount, remainingDayCount, dailyAmount, intervalDayCount } = pace;
  const amount = formatGoalAmount(type, remainingAmount);
  if (remainingAmount === 1 || remainingDayCount === 1) {
    return i18n.t("goals.remaining", { amount });
  }
  return type === "minutesPerWeek" || dailyAmount > 1
    ? i18n.t("goals.dailyPace", { amount, dailyAmount: formatNumber(dailyAmount) })
    : i18n.t("goals.intervalPace", { amount, count: intervalDayCount });
};
