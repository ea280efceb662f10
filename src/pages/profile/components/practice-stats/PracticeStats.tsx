import { minutesInHour } from "date-fns/constants";
import sumBy from "lodash/sumBy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { calculateBestStreak } from "@/domain/progress/streak";
import { formatDuration, formatNumber } from "@/lib/i18n/format-number";
import { usePracticeHistoryQuery } from "@/lib/progress/usePracticeHistoryQuery";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { StatRow } from "@/shared/ui/stat-row/StatRow";

/** Whole hours from the first hour on. */
const formatPracticeTime = (minuteCount: number): string =>
  formatDuration(
    minuteCount < minutesInHour ? minuteCount : minuteCount - (minuteCount % minutesInHour),
  );

export const PracticeStats = (): ReactElement => {
  const { t } = useTranslation();
  const historyQuery = usePracticeHistoryQuery();

  return (
    <QueryContent query={historyQuery} skeleton={<Skeleton height={66} />}>
      {(history) => (
        <StatRow
          stats={[
            {
              value: formatNumber(history.length),
              label: t("profile.stats.sessions", { count: history.length }),
            },
            {
              value: formatPracticeTime(sumBy(history, "durationMin")),
              label: t("profile.stats.practised"),
            },
            {
              value: formatNumber(calculateBestStreak(history)),
              label: t("profile.stats.bestStreak"),
            },
          ]}
        />
      )}
    </QueryContent>
  );
};
