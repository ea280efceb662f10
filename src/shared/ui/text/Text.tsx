import type { ReactElement } from "react";
// biome-ignore lint/style/noRestrictedImports: this component is the themed replacement.
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "@/theme/colors.constant";
import { useAppTheme } from "@/theme/hooks/useAppTheme";
import { TEXT_STYLES, type TextVariant } from "@/theme/typography.constant";

// Display sizes are already large; scaling them further would split words and figures.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  timer: 1,
  figure: 1.2,
  title: 1.3,
  name: 1.4,
  heading: 1.6,
};

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
};

export const Text = ({
  variant = "body",
  color = "textPrimary",
  align,
  style,
  ...textProps
}: TextProps): ReactElement => {
  const { colors } = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
};
