import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** A Pressable that has the button role and shows its pressed and disabled states. */
export const Touchable = ({ style, ...pressableProps }: TouchableProps): ReactElement => (
  <Pressable
    role="button"
    {...pressableProps}
    style={({ pressed }) => [
      pressableProps.disabled && styles.disabled,
      style,
      pressed && styles.pressed,
    ]}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
