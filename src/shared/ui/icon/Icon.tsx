import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ColorName } from "@/theme/colors.constant";
import { useAppTheme } from "@/theme/hooks/useAppTheme";

const STROKE_WIDTH = 1.8;

type IconProps = {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
};

/** Decorative: the control or the text beside it carries the label. */
export const Icon = ({
  icon: Drawing,
  size = 20,
  color = "textPrimary",
  isFilled = false,
}: IconProps): ReactElement => {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Drawing
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : "none"}
        strokeWidth={STROKE_WIDTH}
      />
    </View>
  );
};
