import { formatPickerValue, parsePickerText } from "@dev/picker-text";
import type { CSSProperties, ReactElement } from "react";
import { View } from "react-native";
import { DateTimeLabel } from "@/device/date-time-label/DateTimeLabel";
import type { DateTimePickerProps } from "@/lib/services/native-view.types";
import { useAppTheme } from "@/theme/hooks/useAppTheme";

const INVISIBLE_OVERLAY_STYLE: CSSProperties = {
  position: "absolute",
  width: "100%",
  height: "100%",
  boxSizing: "border-box",
  opacity: 0,
  cursor: "pointer",
};

/** Draws the phone's label, under an invisible input that opens the browser's picker. */
export const PreviewDateTimePicker = (props: DateTimePickerProps): ReactElement => {
  const { mode, value, minimumDate, accessibilityLabel, onChange } = props;
  const { colorScheme } = useAppTheme();

  return (
    <View>
      <DateTimeLabel mode={mode} value={value} />
      <input
        type={mode}
        aria-label={accessibilityLabel}
        required
        value={formatPickerValue(value, mode)}
        min={minimumDate && formatPickerValue(minimumDate, mode)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ currentTarget }) => {
          if (currentTarget.value !== "") {
            onChange(parsePickerText(currentTarget.value, props));
          }
        }}
        style={{ ...INVISIBLE_OVERLAY_STYLE, colorScheme }}
      />
    </View>
  );
};
