import { useContext } from "react";
import { ColorSchemeContext } from "@/theme/ColorSchemeContext";
import { COLORS, type ColorScheme, type Colors } from "@/theme/colors.constant";

export const useAppTheme = (): { colorScheme: ColorScheme; colors: Colors } => {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: COLORS[colorScheme] };
};
