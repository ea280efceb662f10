import { minutesInHour } from "date-fns/constants";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  getRangeStart,
  getWidestRange,
  type InsightRange,
  isRangeLocked,
} from "@/domain/insights/insight-range";
import { buildInsights, type InsightSession, listWeekTotals } from "@/domain/insights/insights";
import { usePlan } from "@/lib/billing/usePlan";
import { formatMinutes, formatNumber } from "@/lib/i18n/format-number";
import { useToday } from "@/shared/hooks/useToday";
import { Banner } from "@/shared/ui/banner/Banner";
import { StatRow } from "@/shared/ui/stat-row/StatRow";
import { CalendarCard } from "../calendar-card/CalendarCard";
import { ColorsCard } from "../colors-card/ColorsCard";
import { ExploreCard } from "../explore-card/ExploreCard";
import { MediaCard } from "../media-card/MediaCard";
import { RangePicker } from "../range-picker/RangePicker";
import { ThemesCard } from "../themes-card/ThemesCard";
import { TimeOfDayCard } from "../time-of-day-card/TimeOfDayCard";
import { WeeklyMinutesCard } from "../weekly-minutes-card/WeeklyMinutesCard";

export const InsightCards = ({ sessions }: { sessions: InsightSession[] }): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const plan = usePlan();
  const [requestedRange, setRequestedRange] = useState<InsightRange>("all");
  const widestRange = getWidestRange(plan);
  const selectedRange = isRangeLocked(requestedRange, plan) ? widestRange : requestedRange;
  const unlockedFrom = getRangeStart(widestRange, today);
  const insights = buildInsights(sessions, getRangeStart(selectedRange, today));

  return (
    <>
      <RangePicker selectedRange={selectedRange} onSelect={setRequestedRange} />
      {insights ? (
        <>
          <StatRow
            stats={[
              {
                value: formatNumber(insights.sessionCount),
                label: t("insights.totals.sessions", { count: insights.sessionCount }),
              },
              {
                value: formatNumber(insights.totalMinutes / minutesInHour),
                label: t("insights.totals.hours", { count: insights.totalMinutes / minutesInHour }),
              },
              {
                value: formatMinutes(Math.round(insights.totalMinutes / insights.sessionCount)),
                label: t("insights.totals.average"),
              },
            ]}
          />
          <ColorsCard usages={insights.colors} />
          <TimeOfDayCard
            minutesByTimeOfDay={insights.minutesByTimeOfDay}
            bestTimeOfDay={insights.bestTimeOfDay}
          />
        </>
      ) : (
        <Banner
          icon={CalendarX}
          tone="accent"
          title={t("insights.emptyRange.title")}
          message={t("insights.emptyRange.message")}
        />
      )}
      <WeeklyMinutesCard weeks={listWeekTotals(sessions, today, unlockedFrom)} />
      {insights && (
        <>
          <ThemesCard usages={insights.themes} />
          <MediaCard usages={insights.media} />
          <ExploreCard fundamentals={insights.fundamentalsToExplore} />
        </>
      )}
      <CalendarCard sessions={sessions} unlockedFrom={unlockedFrom} />
    </>
  );
};
