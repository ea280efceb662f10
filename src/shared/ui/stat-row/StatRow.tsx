import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/shared/ui/card/Card";
import { Text } from "@/shared/ui/text/Text";
import type { Colors } from "@/theme/colors.constant";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";
import { useStyles } from "@/theme/hooks/useStyles";
import { SPACING } from "@/theme/layout.constant";

export type Stat = { value: string; label: string };

export const StatRow = ({ stats }: { stats: Stat[] }): ReactElement => {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <Card style={!isLargeText && styles.columns}>
      {stats.map((stat, index) => (
        <View
          key={stat.label}
          accessible
          style={isLargeText ? styles.row : [styles.column, index > 0 && styles.dividedColumn]}
        >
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
    columns: { flexDirection: "row", gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.md },
    column: { flexGrow: 1, flexShrink: 1, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
    dividedColumn: { borderLeftWidth: 1, borderLeftColor: colors.divider },
    row: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.md },
  });
