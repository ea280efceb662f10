import { countDaysBetween, getSessionDate, getWeekStart, shiftDate } from "./local-date";

it.each([
  { startedAt: "2026-06-03T03:00:00.000Z", utcOffsetMinutes: -420, expectedDate: "2026-06-02" },
  { startedAt: "2026-06-02T16:00:00.000Z", utcOffsetMinutes: 540, expectedDate: "2026-06-03" },
])("dates a session by its stored offset of $utcOffsetMinutes", ({ expectedDate, ...session }) => {
  expect(getSessionDate(session)).toBe(expectedDate);
});

it("puts Sunday in the week of the preceding Monday", () => {
  expect(getWeekStart("2027-06-13")).toBe("2027-06-07");
});

it("shifts a date across the start of daylight saving time", () => {
  expect(shiftDate("2026-03-28", 2)).toBe("2026-03-30");
});

it("counts a 23-hour day as one day", () => {
  expect(countDaysBetween("2026-03-29", "2026-03-30")).toBe(1);
});
