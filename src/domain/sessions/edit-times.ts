import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { startOfMinute } from "date-fns/startOfMinute";
import type { Timestamp } from "@/domain/records/synced-record";
import { getUtcOffsetMinutes, getWallClock } from "@/domain/time/local-date";
import type { SessionTimes } from "./session-times";

export type SessionBoundary = "startedAt" | "endedAt";

/** Returns a Date whose device-time fields show the clock time where the session took place. */
export const getPickerDate = (times: SessionTimes, boundary: SessionBoundary): Date =>
  parseISO(getWallClock(times[boundary], times.utcOffsetMinutes).toISOString().replace("Z", ""));

// The pickers show no seconds, so edited times drop them and 10:00 to 10:25 is 25 minutes.
const toTimestamp = (pickerDate: Date, utcOffsetMinutes: number): Timestamp =>
  addMinutes(
    startOfMinute(pickerDate),
    getUtcOffsetMinutes(pickerDate) - utcOffsetMinutes,
  ).toISOString();

const setPickerDates = (times: SessionTimes, start: Date, end: Date): SessionTimes => {
  const isInDeviceZone = times.utcOffsetMinutes === getUtcOffsetMinutes(new Date(times.startedAt));
  // A session in the device's zone may have moved across a daylight saving change.
  const utcOffsetMinutes = isInDeviceZone ? getUtcOffsetMinutes(start) : times.utcOffsetMinutes;
  return {
    startedAt: toTimestamp(start, utcOffsetMinutes),
    endedAt: toTimestamp(end, utcOffsetMinutes),
    pausedSeconds: times.pausedSeconds,
    utcOffsetMinutes,
  };
};

/** A change of date moves the end by as many days; a change of time leaves the end alone. */
export const changeStart = (times: SessionTimes, start: Date): SessionTimes => {
  const dayCount = differenceInCalendarDays(start, getPickerDate(times, "startedAt"));
  return setPickerDates(times, start, addDays(getPickerDate(times, "endedAt"), dayCount));
};

export const changeEnd = (times: SessionTimes, end: Date): SessionTimes =>
  setPickerDates(times, getPickerDate(times, "startedAt"), end);
