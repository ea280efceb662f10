import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { getCalendars } from "expo-localization";
import type { ReactElement } from "react";
import { DateTimeLabel, formatDateTimeLabel } from "@/device/date-time-label/DateTimeLabel";
import type { DateTimePickerProps } from "@/lib/services/native-view.types";
import { Touchable } from "@/shared/ui/touchable/Touchable";

export const AndroidDateTimePicker = (props: DateTimePickerProps): ReactElement => {
  const { mode, value, minimumDate, accessibilityLabel, onChange } = props;

  const openDialog = (): void =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_, pickedDate) => onChange(pickedDate),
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
