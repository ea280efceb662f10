import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import type { DateTimePickerProps } from "@/lib/services/native-view.types";
import { useAppTheme } from "@/theme/hooks/useAppTheme";

export const IosDateTimePicker = ({
  onChange,
  ...pickerProps
}: DateTimePickerProps): ReactElement => {
  const { colors, colorScheme } = useAppTheme();
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accentColor={colors.accent}
      themeVariant={colorScheme}
      onValueChange={(_, value) => onChange(value)}
    />
  );
};
