import orderBy from "lodash/orderBy";
import Award from "lucide-react-native/icons/award";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { AchievementProgress } from "@/domain/achievements/achievement-progress";
import { SplitRow } from "@/shared/components/split-row/SplitRow";
import { Banner } from "@/shared/ui/banner/Banner";
import { Divider } from "@/shared/ui/divider/Divider";
import { ProgressBar } from "@/shared/ui/progress-bar/ProgressBar";
import { Section } from "@/shared/ui/section/Section";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";
import { EarnedTile } from "../earned-tile/EarnedTile";
import { LockedRow } from "../locked-row/LockedRow";

type AchievementListProps = { progressList: AchievementProgress[]; bestStreak: number };

export const AchievementList = ({
  progressList,
  bestStreak,
}: AchievementListProps): ReactElement => {
  const { t } = useTranslation();
  const earnedList = progressList.flatMap(({ achievement, earnedAt }) =>
    earnedAt === null ? [] : { achievement, earnedAt },
  );
  const lockedList = orderBy(
    progressList.filter(({ earnedAt }) => earnedAt === null),
    ({ achievement, amount }) => amount / achievement.threshold,
    "desc",
  );
  const earnedCountText = t("achievements.earnedCount", {
    earnedCount: earnedList.length,
    total: progressList.length,
  });

  return (
    <>
      <View style={styles.overview}>
        <SplitRow>
          <Text variant="label">{earnedCountText}</Text>
          <Text variant="metadata" color="textSecondary">
            {t("achievements.bestStreak", { count: bestStreak })}
          </Text>
        </SplitRow>
        <ProgressBar
          progress={earnedList.length / progressList.length}
          accessibilityLabel={earnedCountText}
        />
      </View>
      <Section title={t("achievements.earned")}>
        {earnedList.length === 0 ? (
          <Banner
            icon={Award}
            tone="accent"
            title={t("achievements.noneEarned.title")}
            message={t("achievements.noneEarned.message")}
          />
        ) : (
          <View style={styles.grid}>
            {orderBy(earnedList, "earnedAt", "desc").map((earned) => (
              <EarnedTile key={earned.achievement.id} {...earned} />
            ))}
          </View>
        )}
      </Section>
      {lockedList.length > 0 && (
        <Section title={t("achievements.locked")}>
          {lockedList.map((progress, index) => (
            <Fragment key={progress.achievement.id}>
              {index > 0 && <Divider />}
              <LockedRow progress={progress} />
            </Fragment>
          ))}
        </Section>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  overview: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.sm },
});
