import uniq from "lodash/uniq";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

type PaletteStripProps = {
  palette: string[];
  /** Sets the size of the strip, which the swatches share equally. */
  style: StyleProp<ViewStyle>;
};

export const PaletteStrip = ({ palette, style }: PaletteStripProps): ReactElement => (
  <View aria-hidden style={[styles.strip, style]}>
    {uniq(palette).map((swatch) => (
      <View key={swatch} style={{ flex: 1, backgroundColor: swatch }} />
    ))}
  </View>
);

const styles = StyleSheet.create({ strip: { flexDirection: "row", gap: 2 } });
