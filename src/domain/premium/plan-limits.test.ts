import { getPlan, getRemainingCapacity } from "./plan-limits";

it.each([
  [null, "free"],
  ["2027-06-12T09:00:00.000Z", "free"],
  ["2027-06-12T09:00:00.001Z", "premium"],
])("maps premiumUntil %s to the %s plan", (premiumUntil, expectedPlan) => {
  expect(getPlan(premiumUntil, new Date("2027-06-12T09:00:00.000Z"))).toBe(expectedPlan);
});

it.each([
  ["free", "photosPerSession", 2, 1],
  ["premium", "photosPerSession", 3, 9],
  ["free", "savedSpots", 10, 0],
  ["free", "activeGoals", 5, 0],
  ["premium", "savedSpots", 500, Number.POSITIVE_INFINITY],
] as const)(
  "on the %s plan, %s with %i used leaves %d",
  (plan, feature, usedCount, expectedCount) => {
    expect(getRemainingCapacity(plan, feature, usedCount)).toBe(expectedCount);
  },
);
