import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { LabeledAction } from "@/shared/ui/action.types";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";

type SectionHeaderProps = { title: string; detail?: string; action?: LabeledAction };

export const SectionHeader = ({ title, detail, action }: SectionHeaderProps): ReactElement => (
  <View style={styles.row}>
    <Text role="heading" variant="section" style={styles.text}>
      {title}
    </Text>
    {detail !== undefined && (
      <Text variant="metadata" color="textSecondary" style={styles.text}>
        {detail}
      </Text>
    )}
    {action && <LinkButton {...action} style={styles.action} />}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
  // The negative margin keeps the full touch target without making the row taller.
  action: { marginVertical: -SPACING.md, alignItems: "flex-end", flexShrink: 1 },
});
