import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { AchievementProgress } from "@/domain/achievements/achievement-progress";
import { formatAchievementCondition } from "@/lib/i18n/format-progress";
import { AchievementBadge } from "@/shared/components/achievement-badge/AchievementBadge";
import { SplitRow } from "@/shared/components/split-row/SplitRow";
import { ProgressBar } from "@/shared/ui/progress-bar/ProgressBar";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";

export const LockedRow = ({ progress }: { progress: AchievementProgress }): ReactElement => {
  const { t } = useTranslation();
  const { achievement } = progress;
  const { threshold } = achievement;
  // The amount can exceed the threshold while awards wait for a restore to finish.
  const amount = Math.min(progress.amount, threshold);
  const title = t(`achievements.titles.${achievement.id}`);
  const condition = formatAchievementCondition(achievement);

  return (
    <View
      accessible
      role="group"
      aria-label={t("achievements.lockedLabel", { title, condition, amount, threshold })}
      style={styles.row}
    >
      <AchievementBadge achievement={achievement} size={56} isLocked />
      <View style={styles.content}>
        <SplitRow>
          <Text variant="label">{title}</Text>
          <Text variant="metadata" color="textSecondary">{`${amount} / ${threshold}`}</Text>
        </SplitRow>
        <Text variant="caption" color="textSecondary" style={styles.condition}>
          {condition}
        </Text>
        <ProgressBar progress={amount / threshold} accessibilityLabel={title} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.xs },
  content: { flex: 1 },
  condition: { marginBottom: SPACING.xs },
});
