import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SessionBoundary } from "@/domain/sessions/edit-times";
import { getPickerDate } from "@/domain/sessions/edit-times";
import type { SessionTimes } from "@/domain/sessions/session-times";
import { useServices } from "@/lib/services/ServicesContext";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";

type BoundaryRowProps = {
  boundary: SessionBoundary;
  times: SessionTimes;
  onChange: (pickerDate: Date) => void;
};

/** The date and time pickers of a session's start or end. */
export const BoundaryRow = ({ boundary, times, onChange }: BoundaryRowProps): ReactElement => {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const value = getPickerDate(times, boundary);

  return (
    <View style={styles.row}>
      <Text style={styles.label}>{t(`sessions.times.${boundary}.label`)}</Text>
      <View style={styles.pickers}>
        <DateTimePicker
          mode="date"
          value={value}
          accessibilityLabel={t(`sessions.times.${boundary}.date`)}
          onChange={onChange}
        />
        <DateTimePicker
          mode="time"
          value={value}
          accessibilityLabel={t(`sessions.times.${boundary}.time`)}
          onChange={onChange}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  label: { flexGrow: 1 },
  pickers: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
