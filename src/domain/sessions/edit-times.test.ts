import { changeEnd, changeStart, getPickerDate } from "./edit-times";
import { calculateDurationMin } from "./session-times";

const LONDON_TIMES = {
  startedAt: "2027-06-11T09:00:40.000Z",
  endedAt: "2027-06-11T10:00:10.000Z",
  pausedSeconds: 0,
  utcOffsetMinutes: 60,
};
const TOKYO_TIMES = { ...LONDON_TIMES, utcOffsetMinutes: 540 };

it("leaves the end alone when the start time changes", () => {
  const times = changeStart(LONDON_TIMES, new Date("2027-06-11T09:30"));

  expect(times).toMatchObject({
    startedAt: "2027-06-11T08:30:00.000Z",
    endedAt: "2027-06-11T10:00:00.000Z",
  });
});

it("moves the end with the start date", () => {
  const times = changeStart(LONDON_TIMES, new Date("2027-06-01T10:00"));

  expect(times.endedAt).toBe("2027-06-01T10:00:00.000Z");
});

it("keeps the clock times when the date moves out of summer time", () => {
  const times = changeStart(LONDON_TIMES, new Date("2027-01-05T10:00"));

  expect(times).toMatchObject({
    startedAt: "2027-01-05T10:00:00.000Z",
    endedAt: "2027-01-05T11:00:00.000Z",
    utcOffsetMinutes: 0,
  });
});

it("gives the duration that the pickers show", () => {
  const times = changeEnd(LONDON_TIMES, new Date("2027-06-11T10:25"));

  expect(calculateDurationMin(times)).toBe(25);
});

it("shows a session from another time zone in its own clock time", () => {
  expect(getPickerDate(TOKYO_TIMES, "startedAt").getHours()).toBe(18);
});

it("keeps the offset of a session from another time zone", () => {
  const times = changeStart(TOKYO_TIMES, new Date("2027-06-11T17:00"));

  expect(times).toMatchObject({ startedAt: "2027-06-11T08:00:00.000Z", utcOffsetMinutes: 540 });
});
