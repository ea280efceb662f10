import { minutesInHour } from "date-fns/constants";
import sumBy from "lodash/sumBy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { LocalDate } from "@/domain/records/synced-record";
import { getSessionDate, getYear } from "@/domain/time/local-date";
import { formatDate } from "@/lib/i18n/format-date";
import { formatDuration, formatMinutes, formatNumber } from "@/lib/i18n/format-number";
import { useToday } from "@/shared/hooks/useToday";
import { StatRow } from "@/shared/ui/stat-row/StatRow";
import type { SpotHistory } from "../../hooks/useSpotHistoryQuery";

const MAX_UNROUNDED_MINUTES = 120;

// A date with both its day and its year does not fit in a column on a narrow phone.
const formatVisitDate = (date: LocalDate, today: LocalDate): string =>
  formatDate(date, getYear(date) === getYear(today) ? "dayMonth" : "shortMonthYear");

export const SpotStats = ({ visits }: Pick<SpotHistory, "visits">): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const [lastVisit] = visits;
  const totalMinutes = sumBy(visits, ({ session }) => session.durationMin);
  const timeSpent =
    totalMinutes < MAX_UNROUNDED_MINUTES
      ? formatMinutes(totalMinutes)
      : formatDuration(Math.round(totalMinutes / minutesInHour) * minutesInHour);

  return (
    <StatRow
      stats={[
        {
          value: formatNumber(visits.length),
          label: t("spots.stats.visits", { count: visits.length }),
        },
        {
          value: lastVisit
            ? formatVisitDate(getSessionDate(lastVisit.session), today)
            : t("spots.stats.none"),
          label: t("spots.stats.lastVisit"),
        },
        { value: timeSpent, label: t("spots.stats.timeSpent") },
      ]}
    />
  );
};
