import clamp from "lodash/clamp";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { calculateGoalAmount, GOAL_PERIOD_UNITS } from "@/domain/goals/goal-progress";
import type { PracticeEntry } from "@/domain/progress/practice-history";
import { MAX_GOAL_TARGET, MIN_GOAL_TARGET } from "@/domain/records/goal";
import { filterByPeriod, getPeriod } from "@/domain/time/period";
import { useToday } from "@/shared/hooks/useToday";
import { Chip } from "@/shared/ui/chip/Chip";
import { ChipGroup } from "@/shared/ui/chip-group/ChipGroup";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Section } from "@/shared/ui/section/Section";
import { type GoalFormControl, TIME_UNITS } from "../../form/goal-schema";
import { formatGoalAmount } from "../../format-goal";

type GoalTargetFieldProps = { control: GoalFormControl; history: PracticeEntry[] };

export const GoalTargetField = ({ control, history }: GoalTargetFieldProps): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const goalType = useWatch({ control, name: "type" });
  const { field: targetField } = useController({ control, name: "target" });
  const { field: unitField } = useController({ control, name: "timeUnit" });
  const periodUnit = GOAL_PERIOD_UNITS[goalType];
  const currentAmount = calculateGoalAmount(
    goalType,
    filterByPeriod(history, getPeriod(periodUnit, today)),
  );
  const target = Number.parseInt(targetField.value, 10) || 0;

  const stepTarget = (step: number): void =>
    targetField.onChange(String(clamp(target + step, MIN_GOAL_TARGET, MAX_GOAL_TARGET)));

  return (
    <Section
      title={t("goals.editor.target")}
      detail={t(`goals.editor.currentAmount.${periodUnit}`, {
        amount: formatGoalAmount(goalType, currentAmount),
      })}
    >
      <FormTextField
        control={control}
        name="target"
        label={t("goals.editor.target")}
        isLabelHidden
        inputMode="numeric"
        selectTextOnFocus
        trailing={
          <>
            <IconButton
              icon={Minus}
              accessibilityLabel={t("goals.editor.decrease")}
              isDisabled={target <= MIN_GOAL_TARGET}
              onPress={() => stepTarget(-1)}
            />
            <IconButton
              icon={Plus}
              accessibilityLabel={t("goals.editor.increase")}
              isDisabled={target >= MAX_GOAL_TARGET}
              onPress={() => stepTarget(1)}
            />
          </>
        }
      />
      {goalType === "minutesPerWeek" && (
        <ChipGroup>
          {TIME_UNITS.map((unit) => (
            <Chip
              key={unit}
              role="radio"
              label={t(`goals.editor.units.${unit}`)}
              isSelected={unit === unitField.value}
              onPress={() => unitField.onChange(unit)}
            />
          ))}
        </ChipGroup>
      )}
    </Section>
  );
};
