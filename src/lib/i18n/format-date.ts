import { daysInWeek } from "date-fns/constants";
import { getCalendars } from "expo-localization";
import inRange from "lodash/inRange";
import memoize from "lodash/memoize";
import type { LocalDate, Timestamp } from "@/domain/records/synced-record";
import {
  countDaysBetween,
  getUtcOffsetMinutes,
  getWallClock,
  getYear,
} from "@/domain/time/local-date";
import { DEVICE_LOCALE } from "./device-locale";

const DATE_STYLES = {
  weekdayInitial: { weekday: "narrow" },
  weekday: { weekday: "short" },
  weekdayDay: { weekday: "short", day: "numeric" },
  weekdayDayMonth: { weekday: "long", day: "numeric", month: "long" },
  dayMonth: { day: "numeric", month: "short" },
  dayMonthYear: { day: "numeric", month: "short", year: "numeric" },
  month: { month: "long" },
  shortMonthYear: { month: "short", year: "numeric" },
  monthYear: { month: "long", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const TIME_STYLE: Intl.DateTimeFormatOptions =
  getCalendars()[0].uses24hourClock === false
    ? { hour: "numeric", minute: "2-digit", hourCycle: "h12" }
    : { hour: "2-digit", minute: "2-digit", hourCycle: "h23" };

// Hermes is slow to construct a formatter and rejects some IANA zones, so each formatter is cached
// and formats a wall-clock value in UTC.
const getFormatter = memoize(
  (style: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(DEVICE_LOCALE, { ...style, timeZone: "UTC" }),
);

export const formatDate = (date: LocalDate, styleName: keyof typeof DATE_STYLES): string =>
  getFormatter(DATE_STYLES[styleName]).format(new Date(`${date}T00:00:00Z`));

/** `utcOffsetMinutes` defaults to the device's offset; pass a session's own to show its time. */
export const formatTime = (
  timestamp: Timestamp,
  utcOffsetMinutes = getUtcOffsetMinutes(new Date(timestamp)),
): string => getFormatter(TIME_STYLE).format(getWallClock(timestamp, utcOffsetMinutes));

/** "11 Jun" in the year of `today`, and "11 Jun 2026" in any other. */
export const formatShortDate = (date: LocalDate, today: LocalDate): string =>
  formatDate(date, getYear(date) === getYear(today) ? "dayMonth" : "dayMonthYear");

/** "Fri" within the seven days that end `today`, else the short date. */
export const formatRecentDate = (date: LocalDate, today: LocalDate): string =>
  inRange(countDaysBetween(date, today), daysInWeek)
    ? formatDate(date, "weekday")
    : formatShortDate(date, today);
