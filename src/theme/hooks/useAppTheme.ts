import { useContext } from "react";
import { useColorScheme } from "react-native";
import { ColorSchemeContext } from "@/theme/ColorSchemeContext";
import { COLORS, type ColorScheme, type Colors } from "@/theme/colors.constant";

export const useAppTheme = (): { colorScheme: ColorScheme; colors: Colors } => {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = useContext(ColorSchemeContext) ?? systemScheme;
  return { colorScheme, colors: COLORS[colorScheme] };
};
