import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SessionMonth } from "@/domain/sessions/session-preview";
import { formatDate } from "@/lib/i18n/format-date";
import { formatDuration } from "@/lib/i18n/format-number";
import { isInCurrentYear } from "@/lib/i18n/format-session-date";
import { useToday } from "@/shared/hooks/useToday";
import { SectionHeader } from "@/shared/ui/section-header/SectionHeader";
import { SPACING } from "@/theme/layout.constant";

export const MonthHeader = ({ month }: { month: SessionMonth }): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const isCurrentYear = isInCurrentYear(month.startDate, today);

  return (
    <View style={styles.header}>
      <SectionHeader
        title={formatDate(month.startDate, isCurrentYear ? "month" : "monthYear")}
        detail={t("sessions.list.monthTotals", {
          count: month.previews.length,
          duration: formatDuration(month.totalMinutes),
        })}
      />
    </View>
  );
};

const styles = StyleSheet.create({ header: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs } });
