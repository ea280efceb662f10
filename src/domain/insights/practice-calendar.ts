import { daysInWeek } from "date-fns/constants";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { parseISO } from "date-fns/parseISO";
import chunk from "lodash/chunk";
import groupBy from "lodash/groupBy";
import maxBy from "lodash/maxBy";
import type { LocalDate } from "@/domain/records/synced-record";
import { getLocalDate } from "@/domain/time/local-date";
import { filterByPeriod, getPeriod, type Period } from "@/domain/time/period";
import type { InsightSession } from "./insights";

export type CalendarDay = {
  date: LocalDate;
  /** "outside" pads the first and last week with days of the neighboring months. */
  state: "outside" | "locked" | "visible";
  /** The longest session of a visible day. */
  session?: InsightSession;
};

/** Returns the weeks of `month`, Monday first. `unlockedFrom` is the first date that the plan covers. */
export const buildCalendarWeeks = (
  sessions: InsightSession[],
  month: Period,
  unlockedFrom: LocalDate,
): CalendarDay[][] => {
  const sessionsByDate = groupBy(filterByPeriod(sessions, month), "date");
  const dates = eachDayOfInterval({
    start: parseISO(getPeriod("week", month.startDate).startDate),
    end: parseISO(getPeriod("week", month.endDate).endDate),
  }).map(getLocalDate);

  const days = dates.map((date): CalendarDay => {
    if (date < month.startDate || date > month.endDate) {
      return { date, state: "outside" };
    }
    return date < unlockedFrom
      ? { date, state: "locked" }
      : { date, state: "visible", session: maxBy(sessionsByDate[date], "durationMin") };
  });
  return chunk(days, daysInWeek);
};
