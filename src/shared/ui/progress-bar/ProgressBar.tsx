import clamp from "lodash/clamp";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Bar } from "react-native-progress";
import { useReducedMotion } from "react-native-reanimated";
import type { ColorName } from "@/theme/colors.constant";
import { useAppTheme } from "@/theme/hooks/useAppTheme";

type ProgressBarProps = {
  /** 0 to 1; a larger value draws a full bar. */
  progress: number;
  accessibilityLabel: string;
  color?: ColorName;
  height?: number;
};

export const ProgressBar = ({
  progress,
  accessibilityLabel,
  color = "accent",
  height = 6,
}: ProgressBarProps): ReactElement => {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const fraction = clamp(progress, 0, 1);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Bar
        progress={fraction}
        animated={!isMotionReduced}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={colors[color]}
        unfilledColor={colors.surfaceMuted}
      />
    </View>
  );
};
