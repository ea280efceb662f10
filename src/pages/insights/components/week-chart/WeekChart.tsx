import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { G, Rect, Text as SvgText } from "react-native-svg";
import type { WeekTotal } from "@/domain/insights/insights";
import { formatDate } from "@/lib/i18n/format-date";
import { formatMinutes } from "@/lib/i18n/format-number";
import { useAppTheme } from "@/theme/hooks/useAppTheme";
import { SPACING } from "@/theme/layout.constant";
import { TEXT_STYLES } from "@/theme/typography.constant";

const CHART_HEIGHT = 108;
// Four digits fit one column on a 320-point screen.
const LABEL_FONT_SIZE = 9;
const LABEL_HEIGHT = 16;
const MAX_BAR_HEIGHT = CHART_HEIGHT - LABEL_HEIGHT;
const MIN_BAR_HEIGHT = 2;
const GAP_PERCENT = 1.2;

export const WeekChart = ({ weeks }: { weeks: WeekTotal[] }): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const maxMinutes = Math.max(1, ...weeks.map((week) => week.minutes ?? 0));
  const stepPercent = (100 + GAP_PERCENT) / weeks.length;
  const barPercent = stepPercent - GAP_PERCENT;
  const summary = weeks
    .map(({ startDate, minutes }) =>
      t("insights.weeks.summary", {
        date: formatDate(startDate, "dayMonth"),
        value: minutes === null ? t("insights.weeks.locked") : formatMinutes(minutes),
      }),
    )
    .join(", ");

  return (
    <View accessible role="img" aria-label={summary}>
      <Svg width="100%" height={CHART_HEIGHT}>
        {weeks.map(({ startDate, minutes }, index) => {
          const column = { x: `${index * stepPercent}%`, width: `${barPercent}%` };
          if (minutes === null) {
            return (
              <Rect
                key={startDate}
                {...column}
                y={LABEL_HEIGHT}
                height={MAX_BAR_HEIGHT}
                fill={colors.surfaceMuted}
              />
            );
          }
          const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * minutes) / maxMinutes);
          const isCurrentWeek = index === weeks.length - 1;
          return (
            <G key={startDate}>
              <Rect
                {...column}
                y={CHART_HEIGHT - height}
                height={height}
                fill={colors.accent}
                fillOpacity={isCurrentWeek ? 1 : 0.4}
              />
              <SvgText
                x={`${index * stepPercent + barPercent / 2}%`}
                y={CHART_HEIGHT - height - SPACING.xs}
                textAnchor="middle"
                fontFamily={TEXT_STYLES.footnote.fontFamily}
                fontSize={LABEL_FONT_SIZE}
                fill={colors.textSecondary}
              >
                {minutes}
              </SvgText>
            </G>
          );
        })}
      </Svg>
    </View>
  );
};
