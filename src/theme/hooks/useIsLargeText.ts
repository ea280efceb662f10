import { useWindowDimensions } from "react-native";

const MAX_REGULAR_FONT_SCALE = 1.3;

/** True when the system text size is too large for two texts to share a row. */
export const useIsLargeText = (): boolean =>
  useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
