import { minutesInHour } from "date-fns/constants";
import findLast from "lodash/findLast";
import type { Session } from "@/domain/records/session";
import { getWallClock } from "./local-date";

export const TIMES_OF_DAY = ["morning", "afternoon", "evening", "night"] as const;

export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

type SessionStart = Pick<Session, "startedAt" | "utcOffsetMinutes">;

const START_HOURS: Record<TimeOfDay, number> = {
  morning: 5,
  afternoon: 12,
  evening: 17,
  night: 21,
};
const HOURS_PER_DAY = 24;

const getTimeOfDay = (hour: number): TimeOfDay =>
  findLast(TIMES_OF_DAY, (timeOfDay) => hour >= START_HOURS[timeOfDay]) ?? "night";

export const getStartTimeOfDay = ({ startedAt, utcOffsetMinutes }: SessionStart): TimeOfDay =>
  getTimeOfDay(getWallClock(startedAt, utcOffsetMinutes).getUTCHours());

/** The times of pauses are not stored, so each session's minutes run unbroken from its start. */
export const sumMinutesByTimeOfDay = (
  sessions: (SessionStart & Pick<Session, "durationMin">)[],
): Record<TimeOfDay, number> => {
  const totals = { morning: 0, afternoon: 0, evening: 0, night: 0 };
  for (const { startedAt, utcOffsetMinutes, durationMin } of sessions) {
    const start = getWallClock(startedAt, utcOffsetMinutes);
    const startMinute = start.getUTCHours() * minutesInHour + start.getUTCMinutes();
    const endMinute = startMinute + durationMin;
    for (let hour = start.getUTCHours(); hour * minutesInHour < endMinute; hour += 1) {
      const overlapStart = Math.max(startMinute, hour * minutesInHour);
      const overlapEnd = Math.min(endMinute, (hour + 1) * minutesInHour);
      totals[getTimeOfDay(hour % HOURS_PER_DAY)] += overlapEnd - overlapStart;
    }
  }
  return totals;
};
