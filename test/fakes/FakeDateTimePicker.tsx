import { formatPickerValue, parsePickerText } from "@dev/picker-text";
import type { ReactElement } from "react";
import { TextInput } from "react-native";
import type { DateTimePickerProps } from "@/lib/services/native-view.types";

/** Driven by `fireEvent.changeText` with "2027-03-01" in date mode, or "14:30" in time mode. */
export const FakeDateTimePicker = (props: DateTimePickerProps): ReactElement => (
  <TextInput
    aria-label={props.accessibilityLabel}
    value={formatPickerValue(props.value, props.mode)}
    onChangeText={(text) => props.onChange(parsePickerText(text, props))}
  />
);
