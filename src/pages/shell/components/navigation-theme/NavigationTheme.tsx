import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useAppTheme } from "@/theme/hooks/useAppTheme";

/** Colors the navigators' own surfaces, which show during transitions. */
export const NavigationTheme = ({ children }: { children: ReactNode }): ReactElement => {
  const { colors, colorScheme } = useAppTheme();
  const baseTheme = colorScheme === "dark" ? DarkTheme : DefaultTheme;
  const themeColors = {
    ...baseTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    border: colors.divider,
  };
  return <ThemeProvider value={{ ...baseTheme, colors: themeColors }}>{children}</ThemeProvider>;
};
