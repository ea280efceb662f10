import { addDays } from "date-fns/addDays";
import { millisecondsInMinute } from "date-fns/constants";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import type { Session } from "@/domain/records/session";
import type { LocalDate, Timestamp } from "@/domain/records/synced-record";

const LOCAL_DATE_LENGTH = "YYYY-MM-DD".length;

/** Returns the device's offset at `instant`, in minutes east of UTC. */
export const getUtcOffsetMinutes = (instant: Date): number => 0 - instant.getTimezoneOffset();

/** Returns the date that the device shows at `instant`. */
export const getLocalDate = (instant: Date): LocalDate =>
  formatISO(instant, { representation: "date" });

/** Returns a Date whose UTC fields hold the wall-clock time at `utcOffsetMinutes`. */
export const getWallClock = (timestamp: Timestamp, utcOffsetMinutes: number): Date =>
  new Date(Date.parse(timestamp) + utcOffsetMinutes * millisecondsInMinute);

/** A session belongs to the date on which it started, where it started, so travel never moves it. */
export const getSessionDate = (
  session: Pick<Session, "startedAt" | "utcOffsetMinutes">,
): LocalDate =>
  getWallClock(session.startedAt, session.utcOffsetMinutes)
    .toISOString()
    .slice(0, LOCAL_DATE_LENGTH);

export const shiftDate = (date: LocalDate, dayCount: number): LocalDate =>
  getLocalDate(addDays(parseISO(date), dayCount));

export const countDaysBetween = (startDate: LocalDate, endDate: LocalDate): number =>
  differenceInCalendarDays(parseISO(endDate), parseISO(startDate));

/** Weeks run Monday to Sunday. */
export const getWeekStart = (date: LocalDate): LocalDate =>
  getLocalDate(startOfISOWeek(parseISO(date)));

export const getYear = (date: LocalDate): number => Number.parseInt(date, 10);
