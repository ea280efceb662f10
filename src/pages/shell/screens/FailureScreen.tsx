import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { ErrorState } from "@/shared/ui/error-state/ErrorState";
import { useAppTheme } from "@/theme/hooks/useAppTheme";

/** Renders outside every navigator, so it cannot use Screen. */
export const FailureScreen = (errorProps: ComponentProps<typeof ErrorState>): ReactElement => {
  const { colors } = useAppTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <ErrorState {...errorProps} />
    </View>
  );
};
