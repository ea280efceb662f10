import { buildInsightSession } from "@test/builders/practice";
import type { Session } from "@/domain/records/session";
import { getRangeStart } from "./insight-range";
import { buildInsights, listWeekTotals } from "./insights";

const TODAY = "2027-06-12";
const FREE_START = getRangeStart("recent", TODAY);
const PREMIUM_START = getRangeStart("all", TODAY);

const buildTodayInsights = (overridesList: Partial<Session>[]) =>
  buildInsights(
    overridesList.map((overrides) => buildInsightSession(TODAY, overrides)),
    PREMIUM_START,
  );

it("draws a hue bucket in the mean colour of its swatches", () => {
  const insights = buildTodayInsights([
    { palette: ["#ff0000", "#808080"] },
    { palette: ["#990000", "#cc0000"] },
  ]);

  expect(insights?.colors).toEqual([
    { bucket: "red", meanColor: "#cc0000", share: 0.75 },
    { bucket: "neutral", meanColor: "#808080", share: 0.25 },
  ]);
});

it("keeps the five most used hue buckets", () => {
  const palette = ["#ff0000", "#ffff00", "#00ff00", "#00ffff", "#0000ff", "#ff00ff"];

  const insights = buildTodayInsights([{ palette }, { palette: palette.slice(1) }]);

  expect(insights?.colors.map(({ bucket }) => bucket)).toEqual([
    "yellow",
    "green",
    "teal",
    "blue",
    "magenta",
  ]);
});

it("ranks themes by frequency, ignoring case and outer spaces", () => {
  const insights = buildTodayInsights([
    { themes: ["boats", "Trees"] },
    { themes: ["trees "] },
    { themes: ["TREES"] },
  ]);

  expect(insights?.themes).toEqual([
    { theme: "trees", sessionCount: 3 },
    { theme: "boats", sessionCount: 1 },
  ]);
});

it("counts a theme that is also the name of an object property", () => {
  expect(buildTodayInsights([{ themes: ["constructor"] }])?.themes).toEqual([
    { theme: "constructor", sessionCount: 1 },
  ]);
});

it("ranks media by minutes", () => {
  const insights = buildTodayInsights([
    { medium: "ink", durationMin: 10 },
    { medium: "ink", durationMin: 10 },
    { medium: "pastel", durationMin: 90 },
  ]);

  expect(insights?.media).toEqual([
    { medium: "pastel", minutes: 90 },
    { medium: "ink", minutes: 20 },
  ]);
});

it("picks the best time of day by minutes, not by sessions", () => {
  const insights = buildTodayInsights([
    { durationMin: 20 },
    { durationMin: 20 },
    { startedAt: "2027-06-12T17:00:00.000Z", durationMin: 60 },
  ]);

  expect(insights?.bestTimeOfDay).toBe("evening");
});

it("suggests the two least used fundamentals", () => {
  const challengeIds = ["high-key", "colour-notes", "four-crops", "blind-contour", "one-lamp"];

  const insights = buildTodayInsights(challengeIds.map((challengeId) => ({ challengeId })));

  expect(insights?.fundamentalsToExplore).toEqual(["perspective", "edges"]);
});

it("covers exactly 30 days in the free range", () => {
  const sessions = ["2027-05-13", "2027-05-14", TODAY].map((date) => buildInsightSession(date));

  expect(buildInsights(sessions, FREE_START)?.sessionCount).toBe(2);
});

it("returns null for a range without sessions", () => {
  expect(buildInsights([buildInsightSession("2027-01-01")], FREE_START)).toBeNull();
});

it("totals the minutes of the last twelve weeks", () => {
  const sessions = ["2027-03-21", "2027-03-22", "2027-06-07", TODAY].map((date) =>
    buildInsightSession(date),
  );

  const weeks = listWeekTotals(sessions, TODAY, PREMIUM_START);

  expect(weeks.map(({ minutes }) => minutes)).toEqual([30, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 60]);
});

it("marks the weeks that start before the free range as locked, not as zero", () => {
  const weeks = listWeekTotals([buildInsightSession("2027-05-10")], TODAY, FREE_START);

  expect(weeks.slice(7, 9)).toEqual([
    { startDate: "2027-05-10", minutes: null },
    { startDate: "2027-05-17", minutes: 0 },
  ]);
});
