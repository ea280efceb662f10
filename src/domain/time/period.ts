import { endOfISOWeek } from "date-fns/endOfISOWeek";
import { endOfMonth } from "date-fns/endOfMonth";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { subMonths } from "date-fns/subMonths";
import { subWeeks } from "date-fns/subWeeks";
import rangeRight from "lodash/rangeRight";
import type { LocalDate } from "@/domain/records/synced-record";
import { getLocalDate, getWeekStart } from "./local-date";

export type PeriodUnit = "week" | "month";

/** Both dates are inclusive. */
export type Period = { startDate: LocalDate; endDate: LocalDate };

export const getPeriod = (unit: PeriodUnit, date: LocalDate): Period => {
  const day = parseISO(date);
  return unit === "week"
    ? { startDate: getWeekStart(date), endDate: getLocalDate(endOfISOWeek(day)) }
    : { startDate: getLocalDate(startOfMonth(day)), endDate: getLocalDate(endOfMonth(day)) };
};

/** Returns `periodCount` consecutive periods, oldest first. The last one contains `date`. */
export const listRecentPeriods = (
  unit: PeriodUnit,
  date: LocalDate,
  periodCount: number,
): Period[] => {
  const subtractPeriods = unit === "week" ? subWeeks : subMonths;
  return rangeRight(periodCount).map((offset) =>
    getPeriod(unit, getLocalDate(subtractPeriods(parseISO(date), offset))),
  );
};

export const filterByPeriod = <T extends { date: LocalDate }>(entries: T[], period: Period): T[] =>
  entries.filter(({ date }) => date >= period.startDate && date <= period.endDate);
