import sumBy from "lodash/sumBy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import type { ColorUsage } from "@/domain/palette/hue-bucket";
import { useWindowClass } from "@/shared/hooks/useWindowClass";
import { Text } from "@/shared/ui/text/Text";
import { useAppTheme } from "@/theme/hooks/useAppTheme";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";
import { SPACING } from "@/theme/layout.constant";
import { InsightCard } from "../insight-card/InsightCard";

const CHART_HEIGHT = 56;

export const ColorsCard = ({ usages }: { usages: ColorUsage[] }): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { isNarrow } = useWindowClass();
  const isLargeText = useIsLargeText();
  const [topUsage, secondUsage] = usages;

  if (topUsage === undefined) {
    return (
      <InsightCard topic={t("insights.colors.topic")} finding={t("insights.colors.emptyFinding")}>
        <Text variant="caption" color="textSecondary">
          {t("insights.colors.emptyMessage")}
        </Text>
      </InsightCard>
    );
  }

  const finding =
    secondUsage?.share === topUsage.share
      ? t("insights.colors.tieFinding")
      : t("insights.colors.finding", { hue: t(`insights.hues.${topUsage.bucket}`) });
  const totalShare = sumBy(usages, "share");
  const segments = usages.map(({ bucket, meanColor, share }, index) => ({
    name: t(`insights.hues.${bucket}`),
    meanColor,
    percentage: t("insights.colors.share", { percent: Math.round(share * 100) }),
    x: `${(100 * sumBy(usages.slice(0, index), "share")) / totalShare}%`,
    width: `${(100 * share) / totalShare}%`,
  }));

  return (
    <InsightCard topic={t("insights.colors.topic")} finding={finding}>
      <View
        accessible
        role="img"
        aria-label={segments.map(({ name, percentage }) => `${name} ${percentage}`).join(", ")}
        style={styles.chart}
      >
        <Svg width="100%" height={CHART_HEIGHT}>
          {segments.map(({ name, meanColor, x, width }) => (
            <Rect
              key={name}
              x={x}
              width={width}
              height={CHART_HEIGHT}
              fill={meanColor}
              stroke={colors.surface}
              strokeWidth={2}
            />
          ))}
        </Svg>
        <View style={styles.legend}>
          {segments.map(({ name, meanColor, percentage }) => (
            <View
              key={name}
              style={[
                styles.legendItem,
                isNarrow && styles.thirdWidthItem,
                isLargeText && styles.halfWidthItem,
                { borderLeftColor: meanColor },
              ]}
            >
              <Text variant="footnote">{name}</Text>
              <Text variant="metadata" color="textSecondary">
                {percentage}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </InsightCard>
  );
};

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  legend: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.sm },
  legendItem: { flexGrow: 1, borderLeftWidth: 6, paddingLeft: 5 },
  thirdWidthItem: { flexGrow: 0, minWidth: "33%" },
  halfWidthItem: { flexGrow: 0, minWidth: "50%" },
});
