import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import type { ColorName } from "@/theme/colors.constant";
import { SPACING } from "@/theme/layout.constant";
import type { TextVariant } from "@/theme/typography.constant";

type IconLabelProps = { icon: LucideIcon; label: string; color: ColorName; variant?: TextVariant };

export const IconLabel = ({
  icon,
  label,
  color,
  variant = "caption",
}: IconLabelProps): ReactElement => (
  <View style={styles.row}>
    <Icon icon={icon} size={16} color={color} />
    <Text variant={variant} color={color} style={styles.label}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  label: { flexShrink: 1 },
});
