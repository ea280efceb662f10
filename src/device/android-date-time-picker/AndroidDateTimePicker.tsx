import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { getCalendars } from "expo-localization";
import type { ReactElement } from "react";
import { DateTimeLabel, formatDateTimeLabel } from "@/device/date-time-label/DateTimeLabel";
import type { DateTimePickerProps } from "@/lib/services/native-view.types";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { clampPickedDate } from "./clamp-picked-date";

export const AndroidDateTimePicker = (props: DateTimePickerProps): ReactElement => {
  const { mode, value, minimumDate, maximumDate, accessibilityLabel, onChange } = props;

  const openDialog = (): void =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      // The dialogs limit the date but not the time of day.
      onValueChange: (_, pickedDate) => onChange(clampPickedDate(pickedDate, props)),
    });

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-valuetext={formatDateTimeLabel(props)}
      onPress={openDialog}
    >
      <DateTimeLabel mode={mode} value={value} />
    </Touchable>
  );
};
