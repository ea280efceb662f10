import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { InsightSession } from "@/domain/insights/insights";
import { buildCalendarWeeks } from "@/domain/insights/practice-calendar";
import type { LocalDate } from "@/domain/records/synced-record";
import { shiftDate } from "@/domain/time/local-date";
import { getPeriod } from "@/domain/time/period";
import { formatDate } from "@/lib/i18n/format-date";
import { usePremiumGate } from "@/shared/hooks/usePremiumGate";
import { useToday } from "@/shared/hooks/useToday";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";
import { CalendarGrid } from "../calendar-grid/CalendarGrid";
import { InsightCard } from "../insight-card/InsightCard";

type CalendarCardProps = { sessions: InsightSession[]; unlockedFrom: LocalDate };

export const CalendarCard = ({ sessions, unlockedFrom }: CalendarCardProps): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const { requirePremium } = usePremiumGate();
  const [month, setMonth] = useState(() => getPeriod("month", today));
  const weeks = buildCalendarWeeks(sessions, month, unlockedFrom);
  const practicedDayCount = weeks.flat().filter((day) => day.session).length;
  const hasLockedDays = month.startDate < unlockedFrom;
  const finding = t(
    hasLockedDays ? "insights.calendar.partialFinding" : "insights.calendar.finding",
    {
      count: practicedDayCount,
      month: formatDate(month.startDate, "month"),
    },
  );

  const showPreviousMonth = async (): Promise<void> => {
    const previousMonth = getPeriod("month", shiftDate(month.startDate, -1));
    if (previousMonth.endDate >= unlockedFrom || (await requirePremium("insightDays"))) {
      setMonth(previousMonth);
    }
  };

  return (
    <InsightCard topic={t("insights.calendar.topic")} finding={finding}>
      <View style={styles.monthRow}>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t("insights.calendar.previous")}
          isDisabled={sessions.every(({ date }) => date >= month.startDate)}
          onPress={showPreviousMonth}
        />
        <Text variant="label" align="center" style={styles.monthName}>
          {formatDate(month.startDate, "monthYear")}
        </Text>
        <IconButton
          icon={ChevronRight}
          accessibilityLabel={t("insights.calendar.next")}
          isDisabled={month.endDate >= today}
          onPress={() => setMonth(getPeriod("month", shiftDate(month.endDate, 1)))}
        />
      </View>
      <CalendarGrid weeks={weeks} />
      {hasLockedDays && (
        <LinkButton
          label={t("insights.calendar.unlock")}
          onPress={() => requirePremium("insightDays")}
        />
      )}
    </InsightCard>
  );
};

const styles = StyleSheet.create({
  monthRow: { flexDirection: "row", alignItems: "center", marginVertical: -SPACING.sm },
  monthName: { flex: 1 },
});
