import { min } from "date-fns/min";
import { parseISO } from "date-fns/parseISO";
import Calendar from "lucide-react-native/icons/calendar";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GOAL_PERIOD_UNITS } from "@/domain/goals/goal-progress";
import { getLocalDate, shiftDate } from "@/domain/time/local-date";
import { getPeriod } from "@/domain/time/period";
import { useServices } from "@/lib/services/ServicesContext";
import { useToday } from "@/shared/hooks/useToday";
import { FieldError } from "@/shared/ui/field-error/FieldError";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { SwitchRow } from "@/shared/ui/switch-row/SwitchRow";
import { SPACING } from "@/theme/layout.constant";
import type { GoalFormControl } from "../../form/goal-schema";

const DEFAULT_DURATION_DAYS = 28;

export const GoalEndDateField = ({ control }: { control: GoalFormControl }): ReactElement => {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const today = useToday();
  const goalType = useWatch({ control, name: "type" });
  const { field, fieldState } = useController({ control, name: "endsOn" });
  const endsOn = field.value;
  // The last period decides the outcome, so the default leaves it whole.
  const defaultPeriod = getPeriod(
    GOAL_PERIOD_UNITS[goalType],
    shiftDate(today, DEFAULT_DURATION_DAYS),
  );

  return (
    <View style={styles.field}>
      <ListGroup>
        <SwitchRow
          icon={Flag}
          label={t("goals.editor.hasEndDate")}
          isOn={endsOn !== null}
          onChange={(isOn) => field.onChange(isOn ? defaultPeriod.endDate : null)}
        />
        {endsOn !== null && (
          <ListRow icon={Calendar} label={t("goals.editor.endDate")}>
            <DateTimePicker
              mode="date"
              value={parseISO(endsOn)}
              minimumDate={min([parseISO(endsOn), parseISO(today)])}
              accessibilityLabel={t("goals.editor.endDate")}
              onChange={(date) => field.onChange(getLocalDate(date))}
            />
          </ListRow>
        )}
      </ListGroup>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
};

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
