import { buildHistory } from "@test/builders/practice";
import { buildSession } from "@test/builders/records";
import { calculateBestStreak, calculateStreak } from "./streak";

const buildEntries = (dates: string[]) => dates.map((date) => ({ date }));

it.each([
  { title: "is 0 without sessions", dates: [], expectedDays: 0 },
  { title: "counts yesterday and today", dates: ["2027-03-02", "2027-03-03"], expectedDays: 2 },
  {
    title: "holds while today has no session",
    dates: ["2027-03-01", "2027-03-02"],
    expectedDays: 2,
  },
  {
    title: "ends after a day without a session",
    dates: ["2027-02-28", "2027-03-01"],
    expectedDays: 0,
  },
  { title: "starts again after a gap", dates: ["2027-03-01", "2027-03-03"], expectedDays: 1 },
  {
    title: "counts a day with two sessions once",
    dates: ["2027-03-03", "2027-03-03"],
    expectedDays: 1,
  },
  {
    title: "continues across a month boundary",
    dates: ["2027-02-28", "2027-03-01", "2027-03-02"],
    expectedDays: 3,
  },
  {
    title: "holds when the latest date is tomorrow",
    dates: ["2027-03-02", "2027-03-03", "2027-03-04"],
    expectedDays: 3,
  },
  {
    title: "accepts dates that are out of order",
    dates: ["2027-03-03", "2027-03-02"],
    expectedDays: 2,
  },
])("the streak $title", ({ dates, expectedDays }) => {
  expect(calculateStreak(buildEntries(dates), "2027-03-03")).toBe(expectedDays);
});

it("keeps the dates of Los Angeles sessions when it is read in Tokyo", () => {
  const history = buildHistory([
    buildSession({ startedAt: "2027-06-01T14:00:00.000Z", utcOffsetMinutes: -420 }),
    buildSession({ startedAt: "2027-06-03T03:00:00.000Z", utcOffsetMinutes: -420 }),
  ]);

  expect(calculateStreak(history, "2027-06-03")).toBe(2);
});

it("continues across the start of daylight saving time", () => {
  const history = buildHistory([
    buildSession({ startedAt: "2026-03-28T23:30:00.000Z", utcOffsetMinutes: 0 }),
    buildSession({ startedAt: "2026-03-29T12:00:00.000Z", utcOffsetMinutes: 60 }),
    buildSession({ startedAt: "2026-03-29T23:10:00.000Z", utcOffsetMinutes: 60 }),
  ]);

  expect(calculateStreak(history, "2026-03-30")).toBe(3);
});

it("finds the best streak anywhere in the history", () => {
  const entries = buildEntries(["2026-12-31", "2027-01-01", "2027-01-02", "2027-03-03"]);

  expect(calculateBestStreak(entries)).toBe(3);
});

it("has a best streak of 0 without sessions", () => {
  expect(calculateBestStreak([])).toBe(0);
});
