import ChevronsUp from "lucide-react-native/icons/chevrons-up";
import Flag from "lucide-react-native/icons/flag";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SaveSummary } from "@/domain/progress/save-summary";
import { calculateLevel } from "@/domain/progress/xp";
import { playHaptic } from "@/lib/haptics/play-haptic";
import { formatAchievementCondition, formatGoalTitle } from "@/lib/i18n/format-progress";
import { AchievementBadge } from "@/shared/components/achievement-badge/AchievementBadge";
import { Icon } from "@/shared/ui/icon/Icon";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { MilestoneCard } from "../milestone-card/MilestoneCard";

const EMBLEM_SIZE = 52;

export const MilestoneList = ({ summary }: { summary: SaveSummary }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { totalXp, isNewLevel, achievedGoals, newAchievements } = summary;
  const hasNewAchievement = newAchievements.length > 0;

  useEffect(() => {
    if (hasNewAchievement) {
      playHaptic("success");
    }
  }, [hasNewAchievement]);

  return (
    <>
      {isNewLevel && (
        <MilestoneCard
          overline={t("achievements.summary.newLevel")}
          title={t("achievements.summary.levelReached", { level: calculateLevel(totalXp).level })}
        >
          <View style={[styles.emblem, styles.levelEmblem]}>
            <Icon icon={ChevronsUp} size={26} color="onAccent" />
          </View>
        </MilestoneCard>
      )}
      {achievedGoals.map((goal) => (
        <MilestoneCard
          key={goal.id}
          overline={t("achievements.summary.goalAchieved")}
          title={formatGoalTitle(goal)}
        >
          <View style={[styles.emblem, styles.goalEmblem]}>
            <Icon icon={Flag} size={22} color="onAccent" />
          </View>
        </MilestoneCard>
      ))}
      {newAchievements.map((achievement) => (
        <MilestoneCard
          key={achievement.id}
          overline={t("achievements.summary.newAchievement")}
          title={t(`achievements.titles.${achievement.id}`)}
          description={formatAchievementCondition(achievement)}
        >
          <AchievementBadge achievement={achievement} size={EMBLEM_SIZE} />
        </MilestoneCard>
      ))}
    </>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    emblem: {
      width: EMBLEM_SIZE,
      height: EMBLEM_SIZE,
      borderRadius: EMBLEM_SIZE / 2,
      alignItems: "center",
      justifyContent: "center",
    },
    levelEmblem: { backgroundColor: colors.accent },
    goalEmblem: { backgroundColor: colors.success },
  });
