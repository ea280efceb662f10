import type { ReactElement } from "react";
import Svg, { Path, type PathProps } from "react-native-svg";
import type { Medium } from "@/domain/records/medium";
import { type Colors, PIGMENTS } from "@/theme/colors.constant";
import { useAppTheme } from "@/theme/hooks/useAppTheme";

const getStrokes = (colors: Colors): Record<Medium, PathProps> => ({
  watercolour: { stroke: PIGMENTS.cerulean, strokeWidth: 24, strokeOpacity: 0.75 },
  oil: { stroke: PIGMENTS.sienna, strokeWidth: 22 },
  acrylic: { stroke: PIGMENTS.red, strokeWidth: 17 },
  gouache: { stroke: PIGMENTS.teal, strokeWidth: 22, strokeOpacity: 0.92 },
  pencil: { stroke: colors.outline, strokeWidth: 1.8 },
  ink: { stroke: colors.textPrimary, strokeWidth: 4.5 },
  pastel: {
    stroke: PIGMENTS.rose,
    strokeWidth: 17,
    strokeOpacity: 0.7,
    strokeDasharray: "2.5 1.5",
    strokeLinecap: "butt",
  },
  digital: {
    stroke: colors.accent,
    strokeWidth: 11,
    strokeDasharray: "8 5",
    strokeLinecap: "butt",
  },
  other: { stroke: PIGMENTS.ochre, strokeWidth: 8, strokeDasharray: "0.1 13" },
});

/** A brush mark in the manner of `medium`. It fills its parent. */
export const MediumMark = ({ medium }: { medium: Medium }): ReactElement => {
  const { colors } = useAppTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 70">
      <Path
        d="M17 52C23 24 32 26 41 38S58 48 66 30 77 17 83 23"
        fill="none"
        strokeLinecap="round"
        {...getStrokes(colors)[medium]}
      />
    </Svg>
  );
};
