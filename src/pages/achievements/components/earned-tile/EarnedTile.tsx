import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Achievement } from "@/domain/achievements/achievement-catalogue";
import type { Timestamp } from "@/domain/records/synced-record";
import { getLocalDate } from "@/domain/time/local-date";
import { formatDate } from "@/lib/i18n/format-date";
import { formatAchievementCondition } from "@/lib/i18n/format-progress";
import { AchievementBadge } from "@/shared/components/achievement-badge/AchievementBadge";
import { Button } from "@/shared/ui/button/Button";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";
import { SPACING } from "@/theme/layout.constant";

type EarnedTileProps = { achievement: Achievement; earnedAt: Timestamp };

export const EarnedTile = ({ achievement, earnedAt }: EarnedTileProps): ReactElement => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t(`achievements.titles.${achievement.id}`);
  const condition = formatAchievementCondition(achievement);
  const date = formatDate(getLocalDate(new Date(earnedAt)), "dayMonthYear");
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <Touchable
        aria-label={t("achievements.earnedLabel", { title, condition })}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.tile, { width: isLargeText ? "50%" : "33.33%" }]}
      >
        <AchievementBadge achievement={achievement} size={76} />
        <Text variant="captionLabel" align="center" style={styles.title}>
          {title}
        </Text>
        <Text variant="footnote" color="textSecondary" align="center">
          {condition}
        </Text>
      </Touchable>
      {isSheetOpen && (
        <Sheet title={title} isTitleHidden onClose={closeSheet}>
          <View style={styles.details}>
            <AchievementBadge achievement={achievement} size={140} />
            <Text role="heading" variant="name" align="center" style={styles.title}>
              {title}
            </Text>
            <Text color="textSecondary" align="center">
              {condition}
            </Text>
            <Text variant="metadata" color="textSecondary">
              {t("achievements.earnedOn", { date })}
            </Text>
          </View>
          <Button label={t("common.done")} variant="secondary" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: "center", padding: SPACING.xs },
  title: { marginTop: SPACING.xs },
  details: { alignItems: "center", gap: SPACING.sm, paddingVertical: SPACING.lg },
});
