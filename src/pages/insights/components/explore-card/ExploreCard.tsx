import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Fundamental } from "@/domain/challenges/fundamental";
import { FundamentalArt } from "@/shared/components/fundamental-art/FundamentalArt";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { SPACING } from "@/theme/layout.constant";
import { InsightCard } from "../insight-card/InsightCard";

export const ExploreCard = ({ fundamentals }: { fundamentals: Fundamental[] }): ReactElement => {
  const { t } = useTranslation();
  const names = fundamentals.map((fundamental) =>
    t(`challenges.fundamentals.${fundamental}.name`).toLowerCase(),
  );

  return (
    <InsightCard
      topic={t("insights.explore.topic")}
      finding={t("insights.explore.finding", {
        names: names.join(t("insights.explore.conjunction")),
      })}
    >
      {fundamentals.map((fundamental) => (
        <Touchable
          key={fundamental}
          onPress={() => router.dismissTo({ pathname: "/challenges", params: { fundamental } })}
          style={styles.row}
        >
          <FundamentalArt fundamental={fundamental} size={56} />
          <View style={styles.labels}>
            <Text variant="label" color="accent">
              {t(`challenges.fundamentals.${fundamental}.name`)}
            </Text>
            <Text variant="footnote" color="textSecondary">
              {t(`challenges.fundamentals.${fundamental}.description`)}
            </Text>
          </View>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </Touchable>
      ))}
    </InsightCard>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  labels: { flex: 1 },
});
