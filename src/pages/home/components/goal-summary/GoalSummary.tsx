import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { calculateGoalProgress, isGoalOngoing } from "@/domain/goals/goal-progress";
import { useGoalsQuery } from "@/lib/progress/useGoalsQuery";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { useToday } from "@/shared/hooks/useToday";
import { LinkRow } from "@/shared/ui/link-row/LinkRow";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { Section } from "@/shared/ui/section/Section";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { GoalSummaryRow } from "../goal-summary-row/GoalSummaryRow";

const openGoals = (): void => router.navigate("/goals");

export const GoalSummary = ({ isRestoring }: { isRestoring: boolean }): ReactElement | null => {
  const { t } = useTranslation();
  const today = useToday();
  const goalsQuery = useGoalsQuery();
  const hasGoals = (goalsQuery.data?.goals.length ?? 0) > 0;
  const editAction = {
    label: t("common.edit"),
    accessibilityLabel: t("goals.manage"),
    onPress: openGoals,
  };

  if (isRestoring && !hasGoals) {
    return null;
  }
  return (
    <Section title={t("goals.title")} action={hasGoals ? editAction : undefined}>
      <QueryContent query={goalsQuery} skeleton={<Skeleton height={56} />}>
        {({ goals, history }) => {
          const ongoingGoals = goals.filter((goal) => isGoalOngoing(goal, today));
          if (ongoingGoals.length === 0) {
            return (
              <ListGroup>
                <LinkRow
                  icon={Flag}
                  label={t("goals.empty.action")}
                  description={t("goals.empty.message")}
                  onPress={() => router.navigate("/goals/new")}
                />
              </ListGroup>
            );
          }
          return ongoingGoals.map((goal) => (
            <GoalSummaryRow key={goal.id} progress={calculateGoalProgress(goal, history, today)} />
          ));
        }}
      </QueryContent>
    </Section>
  );
};
