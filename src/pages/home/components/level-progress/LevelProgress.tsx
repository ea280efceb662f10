import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { calculateLevel } from "@/domain/progress/xp";
import { formatNumber } from "@/lib/i18n/format-number";
import { ProgressBar } from "@/shared/ui/progress-bar/ProgressBar";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";

export const LevelProgress = ({ totalXp }: { totalXp: number }): ReactElement => {
  const { t } = useTranslation();
  const { level, nextLevelXp, progress } = calculateLevel(totalXp);
  return (
    <View style={styles.container}>
      <Text variant="label">{t("achievements.level.title", { level })}</Text>
      <ProgressBar
        progress={progress}
        accessibilityLabel={t("achievements.level.progress", { level: level + 1 })}
      />
      <Text variant="metadata" color="textSecondary">
        {t("achievements.level.xp", {
          totalXp: formatNumber(totalXp),
          nextLevelXp: formatNumber(nextLevelXp),
        })}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({ container: { gap: SPACING.xs } });
