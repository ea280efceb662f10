import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/shared/ui/card/Card";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";

type MilestoneCardProps = {
  overline: string;
  title: string;
  description?: string;
  /** The emblem before the text. */
  children: ReactNode;
};

export const MilestoneCard = ({
  overline,
  title,
  description,
  children,
}: MilestoneCardProps): ReactElement => (
  <Card accessible style={styles.card}>
    {children}
    <View style={styles.content}>
      <Text variant="metadata" color="textSecondary">
        {overline}
      </Text>
      <Text variant="label">{title}</Text>
      {description !== undefined && (
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      )}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  content: { flex: 1 },
});
