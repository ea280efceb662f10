import uniqBy from "lodash/uniqBy";
import { FUNDAMENTALS } from "@/domain/challenges/fundamental";
import { PLAN_LIMITS } from "@/domain/premium/plan-limits";
import { MEDIA } from "@/domain/records/medium";
import { achievements } from "@/lib/i18n/locales/en/achievements";
import { ACHIEVEMENTS } from "./achievement-catalogue";

it("has 27 achievements with distinct ids", () => {
  expect(uniqBy(ACHIEVEMENTS, "id")).toHaveLength(27);
});

it("uses kebab-case ids that end with the threshold", () => {
  expect(
    ACHIEVEMENTS.filter(({ id, threshold }) => !new RegExp(`^[a-z]+-${threshold}$`).test(id)),
  ).toEqual([]);
});

it("has a title for each id and no other", () => {
  expect(Object.keys(achievements.titles)).toEqual(ACHIEVEMENTS.map(({ id }) => id));
});

it.each([
  ["spotCount", PLAN_LIMITS.free.savedSpots],
  ["mediumCount", MEDIA.length],
  ["fundamentalCount", FUNDAMENTALS.length],
])("keeps each %s threshold within reach of a free user", (conditionName, maxAmount) => {
  expect(
    ACHIEVEMENTS.filter(
      ({ condition, threshold }) => condition === conditionName && threshold > maxAmount,
    ),
  ).toEqual([]);
});
