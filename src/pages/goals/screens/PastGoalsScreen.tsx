import { router } from "expo-router";
import orderBy from "lodash/orderBy";
import Archive from "lucide-react-native/icons/archive";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { clampToGoalEnd, isGoalOngoing } from "@/domain/goals/goal-progress";
import { useGoalsQuery } from "@/lib/progress/useGoalsQuery";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { useToday } from "@/shared/hooks/useToday";
import { Button } from "@/shared/ui/button/Button";
import { EaselIllustration } from "@/shared/ui/easel-illustration/EaselIllustration";
import { EmptyState } from "@/shared/ui/empty-state/EmptyState";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { SPACING } from "@/theme/layout.constant";
import { GoalCard } from "../components/goal-card/GoalCard";
import { GoalListSkeleton } from "../components/goal-list-skeleton/GoalListSkeleton";

export const PastGoalsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const goalsQuery = useGoalsQuery();

  return (
    <Screen>
      <ScreenHeader title={t("goals.past.title")} />
      <ScreenScroll contentContainerStyle={styles.content}>
        <QueryContent query={goalsQuery} skeleton={<GoalListSkeleton />}>
          {({ goals, history }) => {
            const pastGoals = goals.filter((goal) => !isGoalOngoing(goal, today));
            if (pastGoals.length === 0) {
              return (
                <EmptyState
                  illustration={<EaselIllustration icon={Archive} />}
                  title={t("goals.past.emptyTitle")}
                  message={t("goals.past.emptyMessage")}
                >
                  <Button
                    label={t("goals.past.emptyAction")}
                    onPress={() => router.dismissTo("/goals")}
                  />
                </EmptyState>
              );
            }
            return orderBy(pastGoals, (goal) => clampToGoalEnd(goal, today), "desc").map((goal) => (
              <GoalCard key={goal.id} goal={goal} history={history} />
            ));
          }}
        </QueryContent>
      </ScreenScroll>
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
