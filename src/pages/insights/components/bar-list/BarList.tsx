import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { formatMinutes } from "@/lib/i18n/format-number";
import { Text } from "@/shared/ui/text/Text";
import { useAppTheme } from "@/theme/hooks/useAppTheme";
import { RADIUS, SPACING } from "@/theme/layout.constant";

const BAR_HEIGHT = 14;
const LABEL_WIDTH = 84;
const VALUE_WIDTH = 76;
const MAX_FONT_SCALE = 1.3;

type BarListProps = { bars: { label: string; minutes: number }[] };

/** Horizontal bars, scaled to the longest, which is highlighted. */
export const BarList = ({ bars }: BarListProps): ReactElement => {
  const { colors } = useAppTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const maxMinutes = Math.max(1, ...bars.map((bar) => bar.minutes));
  const summary = bars.map(({ label, minutes }) => `${label} ${formatMinutes(minutes)}`).join(", ");

  return (
    <View accessible role="img" aria-label={summary} style={styles.list}>
      {bars.map(({ label, minutes }) => (
        <View key={label} style={styles.row}>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={{ minWidth: LABEL_WIDTH * fontScale }}
          >
            {label}
          </Text>
          <View style={styles.track}>
            <Svg width="100%" height={BAR_HEIGHT}>
              <Rect width="100%" height={BAR_HEIGHT} rx={RADIUS.image} fill={colors.surfaceMuted} />
              <Rect
                width={`${(100 * minutes) / maxMinutes}%`}
                height={BAR_HEIGHT}
                rx={RADIUS.image}
                fill={minutes === maxMinutes ? colors.accent : colors.outline}
              />
            </Svg>
          </View>
          <Text
            variant="metadata"
            color="textSecondary"
            align="right"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={{ minWidth: VALUE_WIDTH * fontScale }}
          >
            {formatMinutes(minutes)}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: 2 },
  track: { flex: 1 },
});
