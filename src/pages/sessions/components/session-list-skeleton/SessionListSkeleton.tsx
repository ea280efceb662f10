import range from "lodash/range";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { SPACING } from "@/theme/layout.constant";

const ROW_COUNT = 6;

export const SessionListSkeleton = (): ReactElement => (
  <ScreenScroll contentContainerStyle={styles.content}>
    <Skeleton width={80} height={16} />
    {range(ROW_COUNT).map((rowIndex) => (
      <View key={rowIndex} style={styles.row}>
        <Skeleton width={72} height={72} />
        <View style={styles.lines}>
          <Skeleton width="50%" height={16} />
          <Skeleton width="85%" height={12} />
          <Skeleton width={96} height={8} />
        </View>
      </View>
    ))}
  </ScreenScroll>
);

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, marginBottom: SPACING.xs },
  lines: { flex: 1, gap: SPACING.sm },
});
