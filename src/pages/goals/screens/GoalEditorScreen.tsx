import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Goal } from "@/domain/records/goal";
import { useGoalsQuery } from "@/lib/progress/useGoalsQuery";
import { NotFoundState } from "@/shared/components/not-found-state/NotFoundState";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { GoalForm } from "../components/goal-form/GoalForm";

/** Edits the goal with `goalId`, or creates a goal when that is omitted. */
export const GoalEditorScreen = ({ goalId }: { goalId?: string }): ReactElement => {
  const { t } = useTranslation();
  const goalsQuery = useGoalsQuery();
  const isNew = goalId === undefined;
  // The first version read is kept, so that a delete does not unmount the form before it closes.
  const [goal, setGoal] = useState<Goal>();
  const storedGoal = goalsQuery.data?.goals.find(({ id }) => id === goalId);
  if (goal === undefined && storedGoal !== undefined) {
    setGoal(storedGoal);
  }

  return (
    <Screen>
      <ScreenHeader
        title={isNew ? t("goals.editor.newTitle") : t("goals.editor.editTitle")}
        exitType="close"
      />
      <QueryContent
        query={goalsQuery}
        skeleton={
          <ScreenScroll>
            <Skeleton height={320} />
            <Skeleton height={100} />
          </ScreenScroll>
        }
      >
        {({ history }) =>
          isNew || goal ? <GoalForm goal={goal} history={history} /> : <NotFoundState />
        }
      </QueryContent>
    </Screen>
  );
};
