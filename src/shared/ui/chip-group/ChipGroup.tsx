import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SCREEN_GUTTER, SPACING } from "@/theme/layout.constant";

type ChipGroupProps = {
  children: ReactNode;
  /** One row that scrolls through the screen's gutters, instead of wrapping. */
  isScrollable?: boolean;
};

export const ChipGroup = ({ children, isScrollable = false }: ChipGroupProps): ReactElement => {
  if (!isScrollable) {
    return <View style={styles.wrappingRow}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollingRow}
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_GUTTER },
  scrollingRow: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
});
