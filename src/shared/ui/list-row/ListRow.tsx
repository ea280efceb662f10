import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";
import { SPACING } from "@/theme/layout.constant";

export type ListRowProps = {
  label: string;
  icon?: LucideIcon;
  description?: string;
  value?: string;
  isDestructive?: boolean;
  /** The control or icon at the end of the row. */
  children?: ReactNode;
};

/** The layout of a row in a ListGroup. LinkRow and SwitchRow make it interactive. */
export const ListRow = ({
  label,
  icon,
  description,
  value,
  isDestructive = false,
  children,
}: ListRowProps): ReactElement => {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {icon && <Icon icon={icon} color={isDestructive ? "error" : "textSecondary"} />}
      <View style={styles.labels}>
        <Text color={isDestructive ? "error" : "textPrimary"}>{label}</Text>
        {value !== undefined && isLargeText && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {value}
          </Text>
        )}
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && !isLargeText && (
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  labels: { flex: 1, paddingVertical: SPACING.xs },
  value: { maxWidth: "42%" },
});
