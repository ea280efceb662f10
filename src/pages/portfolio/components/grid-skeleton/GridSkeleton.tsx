import range from "lodash/range";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { SCREEN_GUTTER, SPACING } from "@/theme/layout.constant";

const ROW_COUNT = 5;

export const GridSkeleton = ({ columnCount }: { columnCount: number }): ReactElement => (
  <View style={styles.grid}>
    {range(ROW_COUNT).map((row) => (
      <View key={row} style={styles.row}>
        {range(columnCount).map((column) => (
          <View key={column} style={styles.cell}>
            <Skeleton aspectRatio={1} />
            <Skeleton width="65%" height={14} />
          </View>
        ))}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flex: 1, gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER, overflow: "hidden" },
  row: { flexDirection: "row", gap: SPACING.md },
  cell: { flex: 1, gap: SPACING.sm },
});
