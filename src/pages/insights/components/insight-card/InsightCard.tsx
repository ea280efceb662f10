import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/shared/ui/card/Card";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";

type InsightCardProps = { topic: string; finding: string; children: ReactNode };

export const InsightCard = ({ topic, finding, children }: InsightCardProps): ReactElement => (
  <Card style={styles.card}>
    <View style={styles.titles}>
      <Text variant="metadata" color="textSecondary">
        {topic}
      </Text>
      <Text role="heading" variant="heading">
        {finding}
      </Text>
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({ card: { gap: SPACING.md }, titles: { gap: 2 } });
