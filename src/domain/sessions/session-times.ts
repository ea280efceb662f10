import { secondsInMinute } from "date-fns/constants";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { startOfMinute } from "date-fns/startOfMinute";
import { subMinutes } from "date-fns/subMinutes";
import max from "lodash/max";
import type { Session } from "@/domain/records/session";
import { MAX_SESSION_MINUTES, MIN_SESSION_MINUTES } from "@/domain/records/session";
import type { Timestamp } from "@/domain/records/synced-record";
import { getUtcOffsetMinutes } from "@/domain/time/local-date";

export type SessionTimes = Pick<
  Session,
  "startedAt" | "endedAt" | "pausedSeconds" | "utcOffsetMinutes"
>;

type SessionTimesError = "endBeforeStart" | "future" | "pauseTooLong" | "tooShort" | "tooLong";

const DEFAULT_PAST_SESSION_MINUTES = 60;

/** Negative when the times contradict each other, as they do after the clock moves back. */
export const calculateActiveSeconds = ({
  startedAt,
  endedAt,
  pausedSeconds,
}: SessionTimes): number => differenceInSeconds(endedAt, startedAt) - pausedSeconds;

export const calculateDurationMin = (times: SessionTimes): number =>
  Math.floor(calculateActiveSeconds(times) / secondsInMinute);

export const findTimesError = (times: SessionTimes, now: Date): SessionTimesError | null => {
  if (times.endedAt < times.startedAt) {
    return "endBeforeStart";
  }
  if (times.endedAt > now.toISOString()) {
    return "future";
  }
  const durationMin = calculateDurationMin(times);
  if (durationMin < 0) {
    return "pauseTooLong";
  }
  if (durationMin < MIN_SESSION_MINUTES) {
    return "tooShort";
  }
  return durationMin > MAX_SESSION_MINUTES ? "tooLong" : null;
};

/** Returns the default times of an untimed session that ended at `end`. */
export const buildPastTimes = (end: Date): SessionTimes => {
  const roundedEnd = startOfMinute(end);
  const start = subMinutes(roundedEnd, DEFAULT_PAST_SESSION_MINUTES);
  return {
    startedAt: start.toISOString(),
    endedAt: roundedEnd.toISOString(),
    pausedSeconds: 0,
    utcOffsetMinutes: getUtcOffsetMinutes(start),
  };
};

/** Ends the session at its latest photo; null when no photo has a capture time in the past. */
export const buildTimesFromPhotos = (
  capturedAts: (Timestamp | null)[],
  now: Date,
): SessionTimes | null => {
  const latestCapturedAt = max(
    capturedAts.filter((capturedAt) => capturedAt !== null && capturedAt <= now.toISOString()),
  );
  return latestCapturedAt ? buildPastTimes(new Date(latestCapturedAt)) : null;
};
