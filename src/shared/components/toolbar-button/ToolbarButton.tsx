import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { ColorName } from "@/theme/colors.constant";
import { SPACING } from "@/theme/layout.constant";

type ToolbarButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  fillColor?: ColorName;
  isDisabled?: boolean;
};

/** An icon above its label. The buttons of a row share its width equally. */
export const ToolbarButton = ({
  icon,
  label,
  onPress,
  fillColor,
  isDisabled,
}: ToolbarButtonProps): ReactElement => (
  <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
    <Icon icon={icon} size={24} color={fillColor} isFilled={fillColor !== undefined} />
    <Text variant="footnote" numberOfLines={1} maxFontSizeMultiplier={1.4}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: "center", gap: SPACING.xs, paddingVertical: SPACING.md },
});
