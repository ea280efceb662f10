import { getMinutesIntoSession, selectDefaultPhotoType } from "./photo-timing";

const STARTED_AT = "2027-06-12T09:00:00.000Z";

describe("selectDefaultPhotoType", () => {
  it.each([
    ["2027-05-01T12:00:00.000Z", "scene"],
    ["2027-06-12T09:02:59.000Z", "scene"],
    ["2027-06-12T09:03:00.000Z", "progress"],
  ])("marks a photo from %s as %s while the timer runs", (takenAt, expectedType) => {
    const context = { takenAt, timerStartedAt: STARTED_AT, isLastOfBatch: true };

    expect(selectDefaultPhotoType(context)).toBe(expectedType);
  });

  it.each([
    { isLastOfBatch: false, expectedType: "progress" },
    { isLastOfBatch: true, expectedType: "finished" },
  ])(
    "marks a photo as $expectedType after the session when isLastOfBatch is $isLastOfBatch",
    ({ isLastOfBatch, expectedType }) => {
      const context = { takenAt: STARTED_AT, timerStartedAt: null, isLastOfBatch };

      expect(selectDefaultPhotoType(context)).toBe(expectedType);
    },
  );
});

describe("getMinutesIntoSession", () => {
  it.each([
    ["2027-06-12T09:12:59.000Z", 12],
    ["2027-06-12T08:59:59.000Z", null],
    ["2027-06-13T09:00:00.000Z", null],
  ])("maps a photo from %s to %s", (takenAt, expectedMinutes) => {
    expect(getMinutesIntoSession(takenAt, STARTED_AT)).toBe(expectedMinutes);
  });
});
