import { zodResolver } from "@hookform/resolvers/zod";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { buildResumePatch, isGoalOngoing } from "@/domain/goals/goal-progress";
import type { PracticeEntry } from "@/domain/progress/practice-history";
import type { Goal } from "@/domain/records/goal";
import type { RecordPatch } from "@/domain/records/synced-record";
import { useDestructiveAction } from "@/shared/hooks/useDestructiveAction";
import { useDiscardGuard } from "@/shared/hooks/useDiscardGuard";
import { useToday } from "@/shared/hooks/useToday";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { Button } from "@/shared/ui/button/Button";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { buildGoalSchema, type GoalFields, getGoalFormValues } from "../../form/goal-schema";
import { useGoalActions } from "../../hooks/useGoalActions";
import { GoalEndDateField } from "../goal-end-date-field/GoalEndDateField";
import { GoalTargetField } from "../goal-target-field/GoalTargetField";
import { GoalTypeField } from "../goal-type-field/GoalTypeField";

type GoalFormProps = { goal: Goal | undefined; history: PracticeEntry[] };

export const GoalForm = ({ goal, history }: GoalFormProps): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const confirmAction = useDestructiveAction();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(buildGoalSchema(today, goal?.endsOn ?? null)),
    defaultValues: getGoalFormValues(goal),
  });
  const { releaseGuard } = useDiscardGuard(isDirty);
  const { isPending, createGoal, changeGoal, removeGoal } = useGoalActions(() => {
    releaseGuard();
    navigateBack();
  });

  const saveGoal = (getPatch?: (fields: GoalFields) => RecordPatch<Goal>): Promise<void> =>
    handleSubmit((fields) =>
      goal ? changeGoal(goal, { ...fields, ...getPatch?.(fields) }) : createGoal(fields),
    )();

  const archiveGoal = (): Promise<void> =>
    saveGoal(() => ({ archivedAt: new Date().toISOString() }));

  const resumeGoal = (): Promise<void> => saveGoal(({ endsOn }) => buildResumePatch(endsOn, today));

  const confirmDeletion = (savedGoal: Goal): Promise<void> =>
    confirmAction({
      title: t("goals.editor.deleteTitle"),
      message: t("goals.editor.deleteMessage"),
      confirmLabel: t("common.delete"),
      onConfirm: () => removeGoal(savedGoal),
    });

  return (
    <>
      <ScreenScroll>
        <GoalTypeField control={control} />
        <GoalTargetField control={control} history={history} />
        <GoalEndDateField control={control} />
        {goal && (
          <ListGroup>
            {isGoalOngoing(goal, today) ? (
              <Touchable onPress={archiveGoal}>
                <ListRow icon={Archive} label={t("goals.editor.archive")} />
              </Touchable>
            ) : (
              <Touchable onPress={resumeGoal}>
                <ListRow icon={ArchiveRestore} label={t("goals.editor.resume")} />
              </Touchable>
            )}
            <Touchable onPress={() => confirmDeletion(goal)}>
              <ListRow icon={Trash} label={t("goals.editor.delete")} isDestructive />
            </Touchable>
          </ListGroup>
        )}
      </ScreenScroll>
      <ScreenFooter>
        <Button label={t("goals.editor.save")} isLoading={isPending} onPress={() => saveGoal()} />
      </ScreenFooter>
    </>
  );
};
