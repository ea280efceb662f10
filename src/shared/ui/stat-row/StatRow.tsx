import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/shared/ui/card/Card";
import { Text } from "@/shared/ui/text/Text";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { SPACING } from "@/theme/layout.constant";

export type Stat = { value: string; label: string };

export const StatRow = ({ stats }: { stats: Stat[] }): ReactElement => {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      {stats.map((stat, index) => (
        <View key={stat.label} accessible style={[styles.stat, index > 0 && styles.dividedStat]}>
          <Text variant="heading">{stat.value}</Text>
          <Text variant="metadata" color="textSecondary">
            {stat.label}
          </Text>
        </View>
      ))}
    </Card>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: { flexDirection: "row", gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.md },
    stat: { flexGrow: 1, flexShrink: 1, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
    dividedStat: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  });
