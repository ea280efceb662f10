import { getStartTimeOfDay, sumMinutesByTimeOfDay } from "./time-of-day";

const buildSessionAt = (time: string, durationMin = 1) => ({
  startedAt: `2027-06-11T${time}:00.000Z`,
  utcOffsetMinutes: 0,
  durationMin,
});

it.each([
  ["04:59", "night"],
  ["05:00", "morning"],
  ["11:59", "morning"],
  ["12:00", "afternoon"],
  ["16:59", "afternoon"],
  ["17:00", "evening"],
  ["20:59", "evening"],
  ["21:00", "night"],
])("puts %s in the %s", (time, expectedTimeOfDay) => {
  expect(getStartTimeOfDay(buildSessionAt(time))).toBe(expectedTimeOfDay);
});

it("splits a session's minutes across the buckets that it covers", () => {
  expect(sumMinutesByTimeOfDay([buildSessionAt("11:40", 50)])).toEqual({
    morning: 20,
    afternoon: 30,
    evening: 0,
    night: 0,
  });
});

it("continues past midnight into the next morning", () => {
  expect(sumMinutesByTimeOfDay([buildSessionAt("20:30", 540)])).toEqual({
    morning: 30,
    afternoon: 0,
    evening: 30,
    night: 480,
  });
});

it("uses the session's own UTC offset", () => {
  const session = { ...buildSessionAt("23:00", 30), utcOffsetMinutes: 540 };

  expect(sumMinutesByTimeOfDay([session]).morning).toBe(30);
});
