import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { ColorName, Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { MIN_TOUCH_TARGET } from "@/theme/layout.constant";
import { getSurfaceStyle } from "@/theme/surface-style";

type IconButtonProps = {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  isOutlined?: boolean;
  isDisabled?: boolean;
};

export const IconButton = ({
  icon,
  accessibilityLabel,
  onPress,
  color,
  isOutlined = false,
  isDisabled,
}: IconButtonProps): ReactElement => {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isOutlined && styles.outlined]}
    >
      <Icon icon={icon} size={isOutlined ? 22 : 24} color={color} />
    </Touchable>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    button: {
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      alignItems: "center",
      justifyContent: "center",
    },
    outlined: getSurfaceStyle(colors),
  });
