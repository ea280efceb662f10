import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { GoalProgress } from "@/domain/goals/goal-progress";
import { formatDuration } from "@/lib/i18n/format-number";
import { formatGoalTitle } from "@/lib/i18n/format-progress";
import { GoalBar } from "@/shared/components/goal-bar/GoalBar";
import { IconLabel } from "@/shared/components/icon-label/IconLabel";
import { SplitRow } from "@/shared/components/split-row/SplitRow";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";

export const GoalSummaryRow = ({ progress }: { progress: GoalProgress }): ReactElement => {
  const { t } = useTranslation();
  const { goal, state, amount, targetAmount } = progress;
  const amountText =
    goal.type === "minutesPerWeek"
      ? formatDuration(amount)
      : t("goals.fraction", { amount, targetAmount });
  return (
    <View style={styles.row}>
      <SplitRow>
        <Text>{formatGoalTitle(goal)}</Text>
        {state === "achieved" ? (
          <IconLabel icon={Check} label={t("goals.states.achieved")} color="success" />
        ) : (
          <Text variant="metadata" color="textSecondary">
            {amountText}
          </Text>
        )}
      </SplitRow>
      <GoalBar progress={progress} />
    </View>
  );
};

const styles = StyleSheet.create({ row: { gap: SPACING.xs, paddingBottom: SPACING.xs } });
