import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import { challenges } from "@/lib/i18n/locales/en/challenges";
import { CHALLENGES, FREE_CHALLENGE_COUNT, listChallenges } from "./challenge-catalogue";
import { FUNDAMENTALS } from "./fundamental";

it("has 56 challenges with distinct ids", () => {
  expect(uniqBy(CHALLENGES, "id")).toHaveLength(56);
});

it("has exactly 20 free challenges", () => {
  expect(FREE_CHALLENGE_COUNT).toBe(20);
});

it.each(FUNDAMENTALS)("has eight challenges for %s", (fundamental) => {
  expect(listChallenges(fundamental)).toHaveLength(8);
});

it.each(FUNDAMENTALS)("starts %s with two free challenges", (fundamental) => {
  expect(listChallenges(fundamental).slice(0, 2)).toMatchObject([
    { isPremium: false },
    { isPremium: false },
  ]);
});

it("uses kebab-case ids, which the server requires", () => {
  expect(CHALLENGES.filter(({ id }) => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
});

it("has a translation for each id and no other", () => {
  expect(Object.keys(challenges.catalogue)).toEqual(CHALLENGES.map(({ id }) => id));
});

it.each(["title", "prompt"])("gives each challenge its own %s", (fieldName) => {
  expect(uniqBy(Object.values(challenges.catalogue), fieldName)).toHaveLength(56);
});

it("never gives a longer challenge less XP", () => {
  const bonuses = sortBy(CHALLENGES, "suggestedMin").map(({ xpBonus }) => xpBonus);

  expect(bonuses).toEqual(sortBy(bonuses));
});
