import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import groupBy from "lodash/groupBy";
import orderBy from "lodash/orderBy";
import sumBy from "lodash/sumBy";
import type { LocalPhoto } from "@/domain/records/photo";
import type { Session } from "@/domain/records/session";
import type { LocalDate } from "@/domain/records/synced-record";
import { getLocalDate, getSessionDate } from "@/domain/time/local-date";

/** A session with what its row, card or detail screen shows beside it. */
export type SessionPreview = {
  session: Session;
  /** In session order. */
  photos: LocalPhoto[];
  /** Null when the session has no spot, or its spot was deleted. */
  spotName: string | null;
};

export type SessionMonth = {
  startDate: LocalDate;
  totalMinutes: number;
  previews: SessionPreview[];
};

export const getSessionMonthStart = (session: Session): LocalDate =>
  getLocalDate(startOfMonth(parseISO(getSessionDate(session))));

/** Returns the latest month first; each month keeps the order of `previews`. */
export const groupByMonth = (previews: SessionPreview[]): SessionMonth[] => {
  const previewsByMonth = groupBy(previews, ({ session }) => getSessionMonthStart(session));
  const months = Object.entries(previewsByMonth).map(([startDate, monthPreviews]) => ({
    startDate,
    totalMinutes: sumBy(monthPreviews, ({ session }) => session.durationMin),
    previews: monthPreviews,
  }));
  return orderBy(months, "startDate", "desc");
};
