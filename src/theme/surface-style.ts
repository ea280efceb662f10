import type { ViewStyle } from "react-native";
import type { Colors } from "./colors.constant";
import { BORDER_WIDTH, RADIUS } from "./layout.constant";

/** The bordered surface of cards, chips and tiles. */
export const getSurfaceStyle = (colors: Colors): ViewStyle => ({
  backgroundColor: colors.surface,
  borderColor: colors.divider,
  borderWidth: BORDER_WIDTH,
  borderRadius: RADIUS.control,
});

/** Applied over the surface style of a selected chip or tile. */
export const getSelectedStyle = (colors: Colors): ViewStyle => ({
  backgroundColor: colors.accentMuted,
  borderColor: colors.accent,
});
