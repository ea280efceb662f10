import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { type Colors, PIGMENTS } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { BORDER_WIDTH } from "@/theme/layout.constant";

const HALO_SIZES = { precise: 40, approximate: 96 };

/** The user's position. An approximate one is a wide area with no exact centre. */
export const PositionDot = ({
  precision,
}: {
  precision: keyof typeof HALO_SIZES;
}): ReactElement => {
  const styles = useStyles(createStyles);
  const size = HALO_SIZES[precision];

  return (
    <View
      style={[
        styles.area,
        { width: size, height: size },
        precision === "approximate" && styles.outlinedArea,
      ]}
    >
      <View style={styles.halo} />
      {precision === "precise" && <View style={styles.dot} />}
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    area: { alignItems: "center", justifyContent: "center", borderRadius: "50%" },
    outlinedArea: { borderWidth: BORDER_WIDTH, borderStyle: "dashed", borderColor: colors.accent },
    halo: {
      position: "absolute",
      inset: 0,
      borderRadius: "50%",
      backgroundColor: colors.accent,
      opacity: 0.16,
    },
    dot: {
      width: 18,
      height: 18,
      borderWidth: 3,
      borderRadius: 9,
      borderColor: PIGMENTS.white,
      backgroundColor: colors.accent,
    },
  });
