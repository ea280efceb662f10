import type { ReactElement } from "react";
import { View, type ViewStyle } from "react-native";
import { useAppTheme } from "@/theme/hooks/useAppTheme";
import { RADIUS } from "@/theme/layout.constant";

type SkeletonProps = Pick<ViewStyle, "width" | "height" | "flex" | "aspectRatio">;

/** One block of a loading layout. */
export const Skeleton = (size: SkeletonProps): ReactElement => {
  const { colors } = useAppTheme();
  return (
    <View
      aria-hidden
      testID="skeleton"
      style={{ ...size, borderRadius: RADIUS.control, backgroundColor: colors.surfaceMuted }}
    />
  );
};
