import range from "lodash/range";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { SPACING } from "@/theme/layout.constant";

type StepIndicatorProps = { stepIndex: number; stepCount: number };

export const StepIndicator = ({ stepIndex, stepCount }: StepIndicatorProps): ReactElement => {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.row}>
      {range(stepCount).map((segmentIndex) => (
        <View
          key={segmentIndex}
          style={[styles.segment, segmentIndex <= stepIndex && styles.reachedSegment]}
        />
      ))}
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    row: { flexDirection: "row", gap: SPACING.xs },
    segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.divider },
    reachedSegment: { backgroundColor: colors.accent },
  });
