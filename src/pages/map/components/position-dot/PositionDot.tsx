import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { type Colors, PIGMENTS } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { BORDER_WIDTH } from "@/theme/layout.constant";

const DOT_SIZE = 18;
const HALO_SIZES = { precise: 40, approximate: 96 };

/** The user's position. An approximate one is a wide area with no exact center. */
export const PositionDot = ({
  precision,
}: {
  precision: keyof typeof HALO_SIZES;
}): ReactElement => {
  const styles = useStyles(createStyles);
  const inset = (DOT_SIZE - HALO_SIZES[precision]) / 2;

  return (
    <View style={styles.marker}>
      <View style={[styles.circle, styles.halo, { inset }]} />
      {precision === "precise" ? (
        <View style={[styles.circle, styles.dot]} />
      ) : (
        <View style={[styles.circle, styles.outline, { inset }]} />
      )}
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    // The halo overflows the marker because a native map gives a tap to the first marker whose
    // frame holds it, even one that is drawn under a pin.
    marker: { width: DOT_SIZE, height: DOT_SIZE },
    circle: { position: "absolute", borderRadius: "50%" },
    halo: { backgroundColor: colors.accent, opacity: 0.16 },
    outline: { borderWidth: BORDER_WIDTH, borderStyle: "dashed", borderColor: colors.accent },
    dot: { inset: 0, borderWidth: 3, borderColor: PIGMENTS.white, backgroundColor: colors.accent },
  });
