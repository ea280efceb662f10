import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { MIN_TOUCH_TARGET, SPACING } from "@/theme/layout.constant";

type LinkButtonProps = {
  label: string;
  onPress: () => void;
  color?: "accent" | "error";
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export const LinkButton = ({
  label,
  onPress,
  color = "accent",
  isDisabled,
  accessibilityLabel,
  style,
}: LinkButtonProps): ReactElement => (
  <Touchable
    aria-label={accessibilityLabel}
    disabled={isDisabled}
    onPress={() => onPress()}
    style={[styles.button, style]}
  >
    <Text variant="captionLabel" color={color} align="center">
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: SPACING.sm,
  },
});
