import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { calculateGoalPace } from "@/domain/goals/goal-pace";
import {
  calculateGoalProgress,
  clampToGoalEnd,
  GOAL_PERIOD_UNITS,
  listPeriodOutcomes,
} from "@/domain/goals/goal-progress";
import type { PracticeEntry } from "@/domain/progress/practice-history";
import type { Goal } from "@/domain/records/goal";
import { formatDate } from "@/lib/i18n/format-date";
import { formatNumber } from "@/lib/i18n/format-number";
import { formatGoalTitle } from "@/lib/i18n/format-progress";
import { GoalBar } from "@/shared/components/goal-bar/GoalBar";
import { SplitRow } from "@/shared/components/split-row/SplitRow";
import { useToday } from "@/shared/hooks/useToday";
import { Card } from "@/shared/ui/card/Card";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { SPACING } from "@/theme/layout.constant";
import { formatGoalAmount } from "../../format-goal";
import { GoalStatus } from "../goal-status/GoalStatus";
import { PeriodOutcomes } from "../period-outcomes/PeriodOutcomes";

type GoalCardProps = { goal: Goal; history: PracticeEntry[] };

export const GoalCard = ({ goal, history }: GoalCardProps): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const progress = calculateGoalProgress(goal, history, today);
  const timeText = progress.isOngoing
    ? t("goals.daysLeft", { count: calculateGoalPace(progress, today).remainingDayCount })
    : t("goals.endedOn", { date: formatDate(clampToGoalEnd(goal, today), "dayMonthYear") });

  return (
    <Card>
      <Touchable
        accessibilityHint={t("goals.editor.editTitle")}
        onPress={() =>
          router.navigate({ pathname: "/goals/[goalId]/edit", params: { goalId: goal.id } })
        }
      >
        <SplitRow>
          <Text variant="label">{formatGoalTitle(goal)}</Text>
          <Text variant="metadata" color="textSecondary">
            {timeText}
          </Text>
        </SplitRow>
        <View style={styles.amountRow}>
          <View style={styles.amounts}>
            <Text variant="figure" style={styles.amount}>
              {formatNumber(progress.amount)}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
            >{`/ ${formatGoalAmount(goal.type, progress.targetAmount)}`}</Text>
          </View>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </View>
      </Touchable>
      <GoalBar progress={progress} height={8} />
      <GoalStatus progress={progress} />
      {progress.isOngoing && goal.endsOn !== null && (
        <Text variant="metadata" color="textSecondary">
          {t("goals.endsOn", { date: formatDate(goal.endsOn, "dayMonthYear") })}
        </Text>
      )}
      <PeriodOutcomes
        unit={GOAL_PERIOD_UNITS[goal.type]}
        outcomes={listPeriodOutcomes(goal, history, today)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  amountRow: { flexDirection: "row", alignItems: "center", marginTop: SPACING.xs },
  amounts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  amount: { fontSize: 40, lineHeight: 46 },
});
