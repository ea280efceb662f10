import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/layout.constant";

/** Aligns two children to opposite ends of a row, and wraps them when they do not fit. */
export const SplitRow = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
