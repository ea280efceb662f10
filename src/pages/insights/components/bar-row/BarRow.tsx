import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { formatMinutes } from "@/lib/i18n/format-number";
import { SplitRow } from "@/shared/components/split-row/SplitRow";
import { Text } from "@/shared/ui/text/Text";
import { useAppTheme } from "@/theme/hooks/useAppTheme";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";
import { RADIUS, SPACING } from "@/theme/layout.constant";

const BAR_HEIGHT = 14;
const LABEL_WIDTH = 84;
const VALUE_WIDTH = 80;

type BarRowProps = { label: string; minutes: number; maxMinutes: number };

export const BarRow = ({ label, minutes, maxMinutes }: BarRowProps): ReactElement => {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();

  const labelText = (
    <Text variant="caption" color="textSecondary">
      {label}
    </Text>
  );
  const valueText = (
    <Text variant="metadata" color="textSecondary" align="right">
      {formatMinutes(minutes)}
    </Text>
  );
  const bar = (
    <Svg width="100%" height={BAR_HEIGHT}>
      <Rect width="100%" height={BAR_HEIGHT} rx={RADIUS.image} fill={colors.surfaceMuted} />
      <Rect
        width={`${(100 * minutes) / maxMinutes}%`}
        height={BAR_HEIGHT}
        rx={RADIUS.image}
        fill={minutes === maxMinutes ? colors.accent : colors.outline}
      />
    </Svg>
  );

  if (isLargeText) {
    return (
      <View style={styles.stack}>
        <SplitRow>
          {labelText}
          {valueText}
        </SplitRow>
        {bar}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View style={{ minWidth: LABEL_WIDTH * fontScale }}>{labelText}</View>
      <View style={styles.track}>{bar}</View>
      <View style={{ minWidth: VALUE_WIDTH * fontScale }}>{valueText}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { gap: SPACING.xs },
  row: { flexDirection: "row", alignItems: "center", gap: 2 },
  track: { flex: 1 },
});
