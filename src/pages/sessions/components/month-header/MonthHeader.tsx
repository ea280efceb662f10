import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SessionMonth } from "@/domain/sessions/session-preview";
import { getYear } from "@/domain/time/local-date";
import { formatDate } from "@/lib/i18n/format-date";
import { formatDuration } from "@/lib/i18n/format-number";
import { useToday } from "@/shared/hooks/useToday";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";

export const MonthHeader = ({ month }: { month: SessionMonth }): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const isCurrentYear = getYear(month.startDate) === getYear(today);

  return (
    <View style={styles.header}>
      <Text role="heading" variant="section">
        {formatDate(month.startDate, isCurrentYear ? "month" : "monthYear")}
      </Text>
      <Text variant="metadata" color="textSecondary">
        {t("sessions.list.monthTotals", {
          count: month.previews.length,
          duration: formatDuration(month.totalMinutes),
        })}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
