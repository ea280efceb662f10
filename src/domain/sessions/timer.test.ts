import { buildDraft } from "@test/builders/records";
import {
  calculateElapsedSeconds,
  endTimer,
  isTooShortToSave,
  pauseTimer,
  reopenTimer,
  resumeTimer,
} from "./timer";

const getInstant = (time: string) => new Date(`2027-06-12T${time}Z`);
const draft = buildDraft({ startedAt: "2027-06-12T10:00:00.000Z" });

it("counts from the stored start", () => {
  expect(calculateElapsedSeconds(draft, getInstant("10:47:12"))).toBe(2832);
});

it("stops counting while paused", () => {
  const pausedDraft = pauseTimer(draft, getInstant("10:10"));

  expect(calculateElapsedSeconds(pausedDraft, getInstant("10:40"))).toBe(600);
});

it("keeps the first pause time when paused twice", () => {
  const pausedDraft = pauseTimer(pauseTimer(draft, getInstant("10:10")), getInstant("10:20"));

  expect(pausedDraft.pausedAt).toBe("2027-06-12T10:10:00.000Z");
});

it("adds each pause to the earlier ones", () => {
  const pausedDraft = pauseTimer({ ...draft, pausedSeconds: 60 }, getInstant("10:10"));

  expect(resumeTimer(pausedDraft, getInstant("10:15")).pausedSeconds).toBe(360);
});

it("stores no negative pause when the clock moves back", () => {
  const pausedDraft = pauseTimer(draft, getInstant("10:10"));

  expect(resumeTimer(pausedDraft, getInstant("09:15")).pausedSeconds).toBe(0);
});

it("ends a paused timer at the time of the pause", () => {
  const pausedDraft = pauseTimer(draft, getInstant("10:10"));

  expect(endTimer(pausedDraft, getInstant("18:00")).endedAt).toBe("2027-06-12T10:10:00.000Z");
});

it("does not count the time between ending and reopening", () => {
  const reopenedDraft = reopenTimer(endTimer(draft, getInstant("10:10")));

  const resumedDraft = resumeTimer(reopenedDraft, getInstant("10:30"));

  expect(calculateElapsedSeconds(resumedDraft, getInstant("10:35"))).toBe(900);
});

it("is never negative", () => {
  expect(calculateElapsedSeconds(draft, getInstant("09:25"))).toBe(0);
});

it.each([
  ["10:00:00", true],
  ["10:00:59", true],
  ["10:01:00", false],
  ["09:25:00", false],
])("at %s, too short to save is %s", (time, expectedResult) => {
  expect(isTooShortToSave(draft, getInstant(time))).toBe(expectedResult);
});
