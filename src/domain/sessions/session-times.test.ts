import { buildTimesFromPhotos, calculateDurationMin, findTimesError } from "./session-times";

const NOW = new Date("2027-06-12T23:00:00.000Z");

const buildTimes = (endTime: string, pausedSeconds: number) => ({
  startedAt: "2027-06-12T10:00:00.000Z",
  endedAt: `2027-06-12T${endTime}.000Z`,
  pausedSeconds,
  utcOffsetMinutes: 0,
});

it.each([
  ["10:25:00", 0, 25],
  ["10:25:59", 0, 25],
  ["10:55:00", 1800, 25],
  ["10:25:00", 1, 24],
])(
  "from 10:00 to %s with %i s paused lasts %i minutes",
  (endTime, pausedSeconds, expectedMinutes) => {
    expect(calculateDurationMin(buildTimes(endTime, pausedSeconds))).toBe(expectedMinutes);
  },
);

it.each([
  ["10:01:00", 0, null],
  ["22:00:59", 0, null],
  ["23:00:00", 3600, null],
  ["10:00:59", 0, "tooShort"],
  ["22:01:00", 0, "tooLong"],
  ["09:59:00", 0, "endBeforeStart"],
  ["23:00:01", 7200, "future"],
  ["10:10:00", 900, "pauseTooLong"],
])(
  "from 10:00 to %s with %i s paused has the error %s",
  (endTime, pausedSeconds, expectedError) => {
    expect(findTimesError(buildTimes(endTime, pausedSeconds), NOW)).toBe(expectedError);
  },
);

it("ends a past session at its latest photo", () => {
  const times = buildTimesFromPhotos(
    ["2027-01-05T15:30:20.000Z", null, "2027-01-05T15:00:00.000Z"],
    NOW,
  );

  expect(times).toEqual({
    startedAt: "2027-01-05T14:30:00.000Z",
    endedAt: "2027-01-05T15:30:00.000Z",
    pausedSeconds: 0,
    utcOffsetMinutes: 0,
  });
});

it("takes no times from photos that are undated or dated in the future", () => {
  expect(buildTimesFromPhotos([null, "2099-01-01T00:00:00.000Z"], NOW)).toBeNull();
});
