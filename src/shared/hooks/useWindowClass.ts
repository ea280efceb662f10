import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** Large text leaves as little room as a small phone, so both count. */
export const useWindowClass = (): { isNarrow: boolean; isShort: boolean } => {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
  };
};
