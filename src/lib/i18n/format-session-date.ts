import { daysInWeek } from "date-fns/constants";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import inRange from "lodash/inRange";
import type { LocalDate } from "@/domain/records/synced-record";
import { countDaysBetween } from "@/domain/time/local-date";
import { formatDate } from "./format-date";

export const isInCurrentYear = (date: LocalDate, today: LocalDate): boolean =>
  isSameYear(parseISO(date), parseISO(today));

/** "11 Jun", with the year when it is not the year of `today`. */
export const formatShortDate = (date: LocalDate, today: LocalDate): string =>
  formatDate(date, isInCurrentYear(date, today) ? "dayMonth" : "dayMonthYear");

/** "Fri" within the seven days that end `today`, else the short date. */
export const formatRecentDate = (date: LocalDate, today: LocalDate): string =>
  inRange(countDaysBetween(date, today), daysInWeek)
    ? formatDate(date, "weekday")
    : formatShortDate(date, today);
