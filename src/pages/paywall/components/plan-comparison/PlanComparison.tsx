import partition from "lodash/partition";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PREMIUM_FEATURES, type PremiumFeature } from "@/domain/premium/plan-limits";
import { Text } from "@/shared/ui/text/Text";
import type { Colors } from "@/theme/colors.constant";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";
import { useStyles } from "@/theme/hooks/useStyles";
import { SPACING } from "@/theme/layout.constant";
import { formatLimit } from "./format-limit";

export const PlanComparison = ({
  blockingFeature,
}: {
  blockingFeature?: PremiumFeature;
}): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const featureCellStyle = isLargeText ? styles.fullWidthCell : styles.featureCell;
  // The blocking feature is listed first, so that a short screen shows it without scrolling.
  const features = partition(PREMIUM_FEATURES, (feature) => feature === blockingFeature).flat();

  return (
    <View>
      <View aria-hidden style={styles.row}>
        <View style={featureCellStyle} />
        <Text variant="metadata" color="textSecondary" style={styles.limitCell}>
          {t("billing.free")}
        </Text>
        <Text variant="metadata" color="accent" style={styles.limitCell}>
          {t("common.premium")}
        </Text>
      </View>
      {features.map((feature) => {
        const isBlocking = feature === blockingFeature;
        const cells = {
          feature: t(`billing.features.${feature}`),
          free: formatLimit("free", feature),
          premium: formatLimit("premium", feature),
        };
        const summary = t("billing.featureSummary", cells);
        return (
          <View
            key={feature}
            accessible
            role="group"
            aria-label={isBlocking ? t("billing.blockingFeatureSummary", { summary }) : summary}
            style={[styles.row, styles.featureRow, isBlocking && styles.blockingRow]}
          >
            <Text variant={isBlocking ? "captionLabel" : "caption"} style={featureCellStyle}>
              {cells.feature}
            </Text>
            <Text variant="caption" color="textSecondary" style={styles.limitCell}>
              {cells.free}
            </Text>
            <Text variant="captionLabel" color="accent" style={styles.limitCell}>
              {cells.premium}
            </Text>
          </View>
        );
      })}
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      gap: SPACING.xs,
      padding: SPACING.sm,
    },
    featureRow: { borderTopWidth: 1, borderTopColor: colors.divider },
    blockingRow: { backgroundColor: colors.accentMuted },
    featureCell: { flex: 2.2 },
    fullWidthCell: { width: "100%" },
    limitCell: { flex: 1 },
  });
