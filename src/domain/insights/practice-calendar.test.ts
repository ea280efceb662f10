import { buildInsightSession } from "@test/builders/practice";
import { buildCalendarWeeks } from "./practice-calendar";

const JUNE = { startDate: "2027-06-01", endDate: "2027-06-30" };

it("pads the month to whole weeks", () => {
  expect(buildCalendarWeeks([], JUNE, JUNE.startDate).map((days) => days.length)).toEqual([
    7, 7, 7, 7, 7,
  ]);
});

it("starts the first week on Monday", () => {
  const [firstDay] = buildCalendarWeeks([], JUNE, JUNE.startDate).flat();

  expect(firstDay).toEqual({ date: "2027-05-31", state: "outside" });
});

it("gives a day its longest session", () => {
  const sessions = [20, 90, 45].map((durationMin) =>
    buildInsightSession("2027-06-01", { durationMin }),
  );

  const [, day] = buildCalendarWeeks(sessions, JUNE, JUNE.startDate).flat();

  expect(day?.session?.durationMin).toBe(90);
});

it("omits the session of a locked day", () => {
  const [, day] = buildCalendarWeeks(
    [buildInsightSession("2027-06-01")],
    JUNE,
    "2027-06-02",
  ).flat();

  expect(day).toEqual({ date: "2027-06-01", state: "locked" });
});
