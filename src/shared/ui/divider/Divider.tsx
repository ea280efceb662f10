import type { ReactElement } from "react";
import { View } from "react-native";
import { useAppTheme } from "@/theme/hooks/useAppTheme";

export const Divider = (): ReactElement => {
  const { colors } = useAppTheme();
  return <View style={{ height: 1, backgroundColor: colors.divider }} />;
};
