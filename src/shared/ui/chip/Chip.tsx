import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { Colors } from "@/theme/colors.constant";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";
import { useStyles } from "@/theme/hooks/useStyles";
import { MIN_TOUCH_TARGET, SPACING } from "@/theme/layout.constant";
import { getSelectedStyle, getSurfaceStyle } from "@/theme/surface-style";

type ChipProps = {
  label: string;
  onPress: () => void;
  /** "radio" for one choice of several, "checkbox" for a toggle. */
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: LucideIcon;
  /** A short figure after the label, such as a count or a distance. */
  detail?: string;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
};

export const Chip = ({
  label,
  onPress,
  role = "button",
  isSelected = false,
  isDisabled,
  icon,
  detail,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactElement => {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const enabledColor = isSelected ? "accent" : "textPrimary";
  const color = isDisabled ? "outline" : enabledColor;

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text
          variant={isSelected ? "captionLabel" : "caption"}
          color={color}
          numberOfLines={isLargeText ? 2 : 1}
          style={styles.label}
        >
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="metadata" color="textSecondary" style={styles.detail}>
            {detail}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    // A disabled chip stays opaque, because it can lie over the map.
    touchTarget: {
      maxWidth: "100%",
      minWidth: MIN_TOUCH_TARGET,
      paddingVertical: SPACING.xs,
      opacity: 1,
    },
    chip: {
      ...getSurfaceStyle(colors),
      minHeight: MIN_TOUCH_TARGET - 2 * SPACING.xs,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 6,
      paddingHorizontal: SPACING.md,
    },
    selected: getSelectedStyle(colors),
    disabled: { backgroundColor: colors.surfaceMuted, borderColor: colors.divider },
    label: { flexShrink: 1 },
    detail: { flexShrink: 0 },
  });
