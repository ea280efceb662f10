import { buildGoal } from "@test/builders/records";
import { calculateGoalPace } from "@/domain/goals/goal-pace";
import { calculateGoalProgress } from "@/domain/goals/goal-progress";
import type { Goal } from "@/domain/records/goal";
import type { LocalDate } from "@/domain/records/synced-record";
import { formatGoalPace } from "./format-goal";

const PACE_CASES: [string, Partial<Goal>, LocalDate][] = [
  [
    "75 min to go · about 38 a day",
    { type: "minutesPerWeek", target: 75, targetUnit: "minutes" },
    "2027-06-12",
  ],
  [
    "2,400 min to go · about 1,200 a day",
    { type: "minutesPerWeek", target: 40, targetUnit: "hours" },
    "2027-06-12",
  ],
  ["3 sessions to go · one every 2 days", { target: 3 }, "2027-06-07"],
  ["2 sessions to go · one a day", { target: 2 }, "2027-06-12"],
  ["3 sessions to go · about 2 a day", { target: 3 }, "2027-06-12"],
  ["3 sessions to go", { target: 3 }, "2027-06-13"],
  ["1 spot to go", { type: "newSpotsPerMonth", target: 1 }, "2027-06-12"],
  [
    "4 challenges to go · one every 4 days",
    { type: "challengesPerMonth", target: 4 },
    "2027-06-12",
  ],
  [
    "4 challenges to go · one a day",
    { type: "challengesPerMonth", target: 4, endsOn: "2027-06-15" },
    "2027-06-12",
  ],
];

it.each(PACE_CASES)("states the pace as %s", (expectedText, overrides, today) => {
  const goal = buildGoal(overrides);

  const pace = calculateGoalPace(calculateGoalProgress(goal, [], today), today);

  expect(formatGoalPace(goal.type, pace)).toBe(expectedText);
});
