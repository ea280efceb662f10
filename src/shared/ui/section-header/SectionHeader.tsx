import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { LabeledAction } from "@/shared/ui/action.types";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { Text } from "@/shared/ui/text/Text";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";
import { SPACING } from "@/theme/layout.constant";

type SectionHeaderProps = { title: string; detail?: string; action?: LabeledAction };

export const SectionHeader = ({ title, detail, action }: SectionHeaderProps): ReactElement => {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow]}>
      <Text role="heading" variant="section" style={styles.text}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text
          variant="metadata"
          color="textSecondary"
          align={isLargeText ? undefined : "right"}
          style={styles.text}
        >
          {detail}
        </Text>
      )}
      {action && <LinkButton {...action} style={!isLargeText && styles.action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  wrappingRow: { flexWrap: "wrap" },
  text: { flexShrink: 1 },
  // The negative margin keeps the full touch target without making the row taller.
  action: { marginVertical: -SPACING.md, alignItems: "flex-end" },
});
