import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { calculateGoalPace } from "@/domain/goals/goal-pace";
import { GOAL_PERIOD_UNITS, type GoalProgress } from "@/domain/goals/goal-progress";
import { IconLabel } from "@/shared/components/icon-label/IconLabel";
import { useToday } from "@/shared/hooks/useToday";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";
import { formatGoalPace } from "../../format-goal";

/** The outcome of a goal or, while it is active, the way to reach it. */
export const GoalStatus = ({ progress }: { progress: GoalProgress }): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const { goal, state, isOngoing } = progress;

  switch (state) {
    case "archived":
      return <IconLabel icon={Archive} label={t("goals.states.archived")} color="textSecondary" />;
    case "expired":
      return <IconLabel icon={CalendarX} label={t("goals.states.expired")} color="textSecondary" />;
    case "achieved": {
      const label = isOngoing
        ? t(`goals.achievedThisPeriod.${GOAL_PERIOD_UNITS[goal.type]}`)
        : t("goals.states.achieved");
      return <IconLabel icon={Check} label={label} color="success" />;
    }
    case "active":
      return (
        <View>
          <Text variant="caption" color="textSecondary">
            {formatGoalPace(goal.type, calculateGoalPace(progress, today))}
          </Text>
          {goal.type === "newSpotsPerMonth" && (
            <LinkButton
              label={t("goals.findPlace")}
              onPress={() => router.dismissTo("/map?nearby=1")}
              style={styles.link}
            />
          )}
          {goal.type === "challengesPerMonth" && (
            <LinkButton
              label={t("goals.findChallenge")}
              onPress={() => router.dismissTo("/challenges")}
              style={styles.link}
            />
          )}
        </View>
      );
  }
};

const styles = StyleSheet.create({
  // The negative margin keeps the full touch target without spreading the card's lines.
  link: { alignSelf: "flex-start", marginVertical: -SPACING.sm },
});
