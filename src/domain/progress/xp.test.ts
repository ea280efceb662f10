import { buildHistory } from "@test/builders/practice";
import { buildSession } from "@test/builders/records";
import times from "lodash/times";
import { calculateLevel, calculateSessionXp, calculateTotalXp } from "./xp";

const PLAIN_ENTRY = { durationMin: 25, challengeId: null, isFirstAtSpot: false };

it.each([
  [1, 10],
  [25, 15],
  [29, 15],
  [180, 46],
  [720, 46],
])("gives a %i-minute session %i XP", (durationMin, expectedXp) => {
  expect(calculateSessionXp({ ...PLAIN_ENTRY, durationMin }).totalXp).toBe(expectedXp);
});

it("itemises the challenge and new-spot bonuses", () => {
  const entry = { durationMin: 85, challengeId: "three-value-study", isFirstAtSpot: true };

  expect(calculateSessionXp(entry)).toEqual({
    durationXp: 27,
    challengeXp: 20,
    newSpotXp: 15,
    totalXp: 62,
  });
});

it("gives no bonus for a challenge that is not in the catalogue", () => {
  expect(calculateSessionXp({ ...PLAIN_ENTRY, challengeId: "unreleased" }).totalXp).toBe(15);
});

it("gives the bonus again for a repeated challenge", () => {
  const sessions = times(2, () =>
    buildSession({ durationMin: 25, challengeId: "three-value-study" }),
  );

  expect(calculateTotalXp(buildHistory(sessions))).toBe(70);
});

it("gives the new-spot bonus once per spot", () => {
  const sessions = ["a", "a", "b", null].map((spotId) => buildSession({ durationMin: 25, spotId }));

  expect(calculateTotalXp(buildHistory(sessions))).toBe(90);
});

it.each([
  [0, 0],
  [99, 0],
  [100, 1],
  [299, 1],
  [300, 2],
  [2340, 6],
  [505_000, 100],
])("puts %i XP at level %i", (totalXp, expectedLevel) => {
  expect(calculateLevel(totalXp).level).toBe(expectedLevel);
});

it("measures progress from the start of the current level", () => {
  expect(calculateLevel(150)).toEqual({ level: 1, nextLevelXp: 300, progress: 0.25 });
});
