import type { ReactElement } from "react";
import type { GoalProgress } from "@/domain/goals/goal-progress";
import { formatGoalTitle } from "@/lib/i18n/format-progress";
import { ProgressBar } from "@/shared/ui/progress-bar/ProgressBar";

type GoalBarProps = { progress: GoalProgress; height?: number };

export const GoalBar = ({
  progress: { goal, amount, targetAmount, isOngoing },
  height,
}: GoalBarProps): ReactElement => {
  const unreachedColor = isOngoing ? "accent" : "outline";
  return (
    <ProgressBar
      progress={amount / targetAmount}
      color={amount >= targetAmount ? "success" : unreachedColor}
      height={height}
      accessibilityLabel={formatGoalTitle(goal)}
    />
  );
};
