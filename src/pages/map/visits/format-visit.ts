import { daysInYear, monthsInYear } from "date-fns/constants";
import type { Session } from "@/domain/records/session";
import type { ComparisonSide, VisitPair } from "@/domain/spots/spot-visits";
import { countDaysBetween, getSessionDate } from "@/domain/time/local-date";
import { formatDate } from "@/lib/i18n/format-date";
import { formatSessionTitle } from "@/lib/i18n/format-session";
import { i18n } from "@/lib/i18n/i18n";

// A larger unit is used from two of it, so that rounding never hides much.
const MIN_UNIT_COUNT = 2;

/** "9 months apart" */
export const formatVisitInterval = ({ earlier, later }: VisitPair): string => {
  const dayCount = Math.abs(
    countDaysBetween(getSessionDate(earlier.session), getSessionDate(later.session)),
  );
  const yearCount = dayCount / daysInYear;
  const monthCount = yearCount * monthsInYear;
  if (yearCount >= MIN_UNIT_COUNT) {
    return i18n.t("spots.comparison.interval.years", { count: Math.round(yearCount) });
  }
  if (monthCount >= MIN_UNIT_COUNT) {
    return i18n.t("spots.comparison.interval.months", { count: Math.round(monthCount) });
  }
  return i18n.t("spots.comparison.interval.days", { count: dayCount });
};

/** "Then: First try, 14 Sept 2026" */
export const formatArtworkLabel = (side: ComparisonSide, session: Session): string =>
  i18n.t("spots.comparison.artworkLabel", {
    side: i18n.t(`spots.comparison.sides.${side}`),
    title: formatSessionTitle(session),
    date: formatDate(getSessionDate(session), "dayMonthYear"),
  });
