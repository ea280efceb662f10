import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { Colors } from "@/theme/colors.constant";
import { useAppTheme } from "@/theme/hooks/useAppTheme";
import { useStyles } from "@/theme/hooks/useStyles";
import { BORDER_WIDTH, MIN_TOUCH_TARGET, RADIUS, SPACING } from "@/theme/layout.constant";

const CONTENT_COLORS = {
  primary: "onAccent",
  secondary: "textPrimary",
  danger: "onAccent",
} as const;

const MIN_HEIGHTS = { compact: MIN_TOUCH_TARGET, regular: 52, large: 64 } as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: keyof typeof MIN_HEIGHTS;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isIconFilled,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement => {
  const { colors } = useAppTheme();
  const styles = useStyles(createStyles);
  const contentColor = CONTENT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        { minHeight: MIN_HEIGHTS[size] },
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && (
        <Icon icon={icon} size={18} color={contentColor} isFilled={isIconFilled} />
      )}
      <Text variant="label" color={contentColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    button: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.control,
    },
    primary: { backgroundColor: colors.accent },
    secondary: {
      backgroundColor: colors.surface,
      borderColor: colors.outline,
      borderWidth: BORDER_WIDTH,
    },
    danger: { backgroundColor: colors.error },
    loading: { opacity: 0.85 },
    label: { flexShrink: 1 },
  });
