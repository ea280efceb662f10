import at from "lodash/at";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { WeekTotal } from "@/domain/insights/insights";
import { formatDate } from "@/lib/i18n/format-date";
import { formatDuration } from "@/lib/i18n/format-number";
import { usePremiumGate } from "@/shared/hooks/usePremiumGate";
import { Chip } from "@/shared/ui/chip/Chip";
import { Text } from "@/shared/ui/text/Text";
import { InsightCard } from "../insight-card/InsightCard";
import { WeekChart } from "../week-chart/WeekChart";

export const WeeklyMinutesCard = ({ weeks }: { weeks: WeekTotal[] }): ReactElement => {
  const { t } = useTranslation();
  const { requirePremium } = usePremiumGate();
  const currentMinutes = weeks.at(-1)?.minutes ?? 0;
  const lockedWeekCount = weeks.filter((week) => week.minutes === null).length;
  const axisWeeks = at(weeks, [0, Math.floor(weeks.length / 2), weeks.length - 1]);
  const finding =
    currentMinutes === 0
      ? t("insights.weeks.emptyFinding")
      : t("insights.weeks.finding", { duration: formatDuration(currentMinutes) });

  return (
    <InsightCard topic={t("insights.weeks.topic")} finding={finding}>
      <View>
        <WeekChart weeks={weeks} />
        {lockedWeekCount > 0 && (
          <View
            style={[styles.lockedArea, { width: `${(100 * lockedWeekCount) / weeks.length}%` }]}
          >
            <Chip
              icon={Lock}
              label={t("common.premium")}
              accessibilityLabel={t("insights.weeks.unlock")}
              onPress={() => requirePremium("insightDays")}
            />
          </View>
        )}
        <View aria-hidden style={styles.axis}>
          {axisWeeks.map(({ startDate }) => (
            <Text
              key={startDate}
              variant="metadata"
              color="textSecondary"
              maxFontSizeMultiplier={1.5}
            >
              {formatDate(startDate, "dayMonth")}
            </Text>
          ))}
        </View>
      </View>
    </InsightCard>
  );
};

const styles = StyleSheet.create({
  lockedArea: {
    position: "absolute",
    top: 0,
    bottom: 0,
    alignItems: "center",
    justifyContent: "center",
  },
  axis: { flexDirection: "row", justifyContent: "space-between", marginTop: 6 },
});
