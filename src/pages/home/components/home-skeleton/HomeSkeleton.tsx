import range from "lodash/range";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { SPACING } from "@/theme/layout.constant";
import { RECENT_SESSION_COUNT } from "../../hooks/useRecentSessionsQuery";

export const HomeSkeleton = (): ReactElement => (
  <>
    <Skeleton height={160} />
    <Skeleton width={56} height={16} />
    <Skeleton height={72} />
    <Skeleton width={144} height={16} />
    <View style={styles.cards}>
      {range(RECENT_SESSION_COUNT).map((cardIndex) => (
        <View key={cardIndex} style={styles.card}>
          <Skeleton width="100%" aspectRatio={1} />
          <Skeleton width="80%" height={14} />
          <Skeleton width="60%" height={12} />
        </View>
      ))}
    </View>
  </>
);

const styles = StyleSheet.create({
  cards: { flexDirection: "row", gap: SPACING.sm },
  card: { flex: 1, gap: SPACING.sm },
});
