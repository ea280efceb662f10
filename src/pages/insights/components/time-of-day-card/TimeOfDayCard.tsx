import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TIMES_OF_DAY, type TimeOfDay } from "@/domain/time/time-of-day";
import { BarList } from "../bar-list/BarList";
import { InsightCard } from "../insight-card/InsightCard";

type TimeOfDayCardProps = {
  minutesByTimeOfDay: Record<TimeOfDay, number>;
  bestTimeOfDay: TimeOfDay;
};

export const TimeOfDayCard = ({
  minutesByTimeOfDay,
  bestTimeOfDay,
}: TimeOfDayCardProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <InsightCard
      topic={t("insights.timeOfDay.topic")}
      finding={t(`insights.timeOfDay.findings.${bestTimeOfDay}`)}
    >
      <BarList
        bars={TIMES_OF_DAY.map((timeOfDay) => ({
          label: t(`insights.timeOfDay.names.${timeOfDay}`),
          minutes: minutesByTimeOfDay[timeOfDay],
        }))}
      />
    </InsightCard>
  );
};
