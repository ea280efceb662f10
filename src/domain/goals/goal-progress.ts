import { minutesInHour } from "date-fns/constants";
import min from "lodash/min";
import sumBy from "lodash/sumBy";
import type { PracticeEntry } from "@/domain/progress/practice-history";
import type { Goal, GoalType } from "@/domain/records/goal";
import type { LocalDate, RecordPatch } from "@/domain/records/synced-record";
import { getLocalDate } from "@/domain/time/local-date";
import {
  filterByPeriod,
  getPeriod,
  listRecentPeriods,
  type Period,
  type PeriodUnit,
} from "@/domain/time/period";

export const GOAL_PERIOD_UNITS: Record<GoalType, PeriodUnit> = {
  sessionsPerWeek: "week",
  minutesPerWeek: "week",
  newSpotsPerMonth: "month",
  challengesPerMonth: "month",
};

const RECENT_PERIOD_COUNT = 8;

type GoalState = "active" | "achieved" | "expired" | "archived";

/** Amounts are minutes for a `minutesPerWeek` goal, whatever its `targetUnit`, and counts otherwise. */
export type GoalProgress = {
  goal: Goal;
  state: GoalState;
  /** Neither ended nor archived. Ongoing goals count towards the free limit. */
  isOngoing: boolean;
  amount: number;
  targetAmount: number;
};

export type PeriodOutcome = { startDate: LocalDate; result: "achieved" | "missed" | "open" };

export const isGoalOngoing = (
  goal: Pick<Goal, "archivedAt" | "endsOn">,
  today: LocalDate,
): boolean => goal.archivedAt === null && (goal.endsOn === null || goal.endsOn >= today);

/** Makes a goal ongoing again. An `endsOn` that has passed is removed. */
export const buildResumePatch = (
  endsOn: LocalDate | null,
  today: LocalDate,
): RecordPatch<Goal> => ({
  archivedAt: null,
  endsOn: endsOn !== null && endsOn >= today ? endsOn : null,
});

/** Returns the earliest of `date`, the goal's end date and the date on which it was archived. */
export const clampToGoalEnd = (goal: Goal, date: LocalDate): LocalDate => {
  const archivedOn = goal.archivedAt === null ? null : getLocalDate(new Date(goal.archivedAt));
  return min([date, goal.endsOn, archivedOn]) ?? date;
};

export const calculateGoalAmount = (type: GoalType, entries: PracticeEntry[]): number => {
  switch (type) {
    case "sessionsPerWeek":
      return entries.length;
    case "minutesPerWeek":
      return sumBy(entries, "durationMin");
    case "newSpotsPerMonth":
      return entries.filter((entry) => entry.isFirstAtSpot).length;
    case "challengesPerMonth":
      return entries.filter((entry) => entry.challengeId !== null).length;
  }
};

const getTargetAmount = (goal: Goal): number =>
  goal.targetUnit === "hours" ? goal.target * minutesInHour : goal.target;

const calculatePeriodAmount = (goal: Goal, history: PracticeEntry[], period: Period): number => {
  const endDate = clampToGoalEnd(goal, period.endDate);
  return calculateGoalAmount(goal.type, filterByPeriod(history, { ...period, endDate }));
};

const getGoalState = (goal: Goal, isOngoing: boolean, isTargetReached: boolean): GoalState => {
  if (goal.archivedAt !== null) {
    return "archived";
  }
  if (isTargetReached) {
    return "achieved";
  }
  return isOngoing ? "active" : "expired";
};

/** Measures the current period, or the last period of a goal that is no longer ongoing. */
export const calculateGoalProgress = (
  goal: Goal,
  history: PracticeEntry[],
  today: LocalDate,
): GoalProgress => {
  const period = getPeriod(GOAL_PERIOD_UNITS[goal.type], clampToGoalEnd(goal, today));
  const amount = calculatePeriodAmount(goal, history, period);
  const targetAmount = getTargetAmount(goal);
  const isOngoing = isGoalOngoing(goal, today);
  const state = getGoalState(goal, isOngoing, amount >= targetAmount);
  return { goal, state, isOngoing, amount, targetAmount };
};

/** Oldest first. Periods before the goal was created count too, as a baseline. */
export const listPeriodOutcomes = (
  goal: Goal,
  history: PracticeEntry[],
  today: LocalDate,
): PeriodOutcome[] => {
  const unit = GOAL_PERIOD_UNITS[goal.type];
  return listRecentPeriods(unit, clampToGoalEnd(goal, today), RECENT_PERIOD_COUNT).map((period) => {
    const { startDate, endDate } = period;
    if (calculatePeriodAmount(goal, history, period) >= getTargetAmount(goal)) {
      return { startDate, result: "achieved" };
    }
    const isOpen = isGoalOngoing(goal, today) && endDate >= today;
    return { startDate, result: isOpen ? "open" : "missed" };
  });
};
