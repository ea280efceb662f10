import { router } from "expo-router";
import partition from "lodash/partition";
import Archive from "lucide-react-native/icons/archive";
import Flag from "lucide-react-native/icons/flag";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { isGoalOngoing } from "@/domain/goals/goal-progress";
import { formatNumber } from "@/lib/i18n/format-number";
import { useGoalsQuery } from "@/lib/progress/useGoalsQuery";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { useToday } from "@/shared/hooks/useToday";
import { Button } from "@/shared/ui/button/Button";
import { EaselIllustration } from "@/shared/ui/easel-illustration/EaselIllustration";
import { EmptyState } from "@/shared/ui/empty-state/EmptyState";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { LinkRow } from "@/shared/ui/link-row/LinkRow";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { SPACING } from "@/theme/layout.constant";
import { GoalCard } from "../components/goal-card/GoalCard";
import { GoalListSkeleton } from "../components/goal-list-skeleton/GoalListSkeleton";
import { useGoalGate } from "../hooks/useGoalGate";

export const GoalsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const goalsQuery = useGoalsQuery();
  const requireGoalCapacity = useGoalGate();

  const addGoal = async (): Promise<void> => {
    if (await requireGoalCapacity()) {
      router.navigate("/goals/new");
    }
  };

  return (
    <Screen>
      <ScreenHeader title={t("goals.title")}>
        <IconButton
          icon={Plus}
          accessibilityLabel={t("goals.add")}
          isDisabled={goalsQuery.isError}
          onPress={addGoal}
        />
      </ScreenHeader>
      <ScreenScroll contentContainerStyle={styles.content}>
        <QueryContent query={goalsQuery} skeleton={<GoalListSkeleton />}>
          {({ goals, history }) => {
            const [ongoingGoals, pastGoals] = partition(goals, (goal) =>
              isGoalOngoing(goal, today),
            );
            return (
              <>
                {ongoingGoals.length === 0 && (
                  <EmptyState
                    illustration={<EaselIllustration icon={Flag} />}
                    title={t("goals.empty.title")}
                    message={t("goals.empty.message")}
                  >
                    <Button label={t("goals.empty.action")} onPress={addGoal} />
                  </EmptyState>
                )}
                {ongoingGoals.map((goal) => (
                  <GoalCard key={goal.id} goal={goal} history={history} />
                ))}
                {pastGoals.length > 0 && (
                  <ListGroup>
                    <LinkRow
                      icon={Archive}
                      label={t("goals.past.title")}
                      value={formatNumber(pastGoals.length)}
                      onPress={() => router.navigate("/goals/past")}
                    />
                  </ListGroup>
                )}
              </>
            );
          }}
        </QueryContent>
      </ScreenScroll>
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
