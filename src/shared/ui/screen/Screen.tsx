import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppTheme } from "@/theme/hooks/useAppTheme";

/** The background of a screen, below the status bar. Its content clears the bottom inset. */
export const Screen = ({ children }: { children: ReactNode }): ReactElement => {
  const { colors, colorScheme } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View
      style={{
        flex: 1,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: colors.background,
      }}
    >
      {isFocused && <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />}
      {children}
    </View>
  );
};
