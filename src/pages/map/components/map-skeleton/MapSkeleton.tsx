import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { MIN_TOUCH_TARGET, SCREEN_GUTTER, SPACING } from "@/theme/layout.constant";

export const MapSkeleton = (): ReactElement => (
  <View style={styles.skeleton}>
    <View style={styles.toolbar}>
      <Skeleton flex={1} />
      <Skeleton flex={1} />
      <Skeleton width={MIN_TOUCH_TARGET} />
      <Skeleton width={MIN_TOUCH_TARGET} />
    </View>
    <Skeleton flex={1} />
  </View>
);

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: SPACING.md, padding: SCREEN_GUTTER, paddingTop: SPACING.md },
  toolbar: { height: MIN_TOUCH_TARGET, flexDirection: "row", gap: SPACING.sm },
});
