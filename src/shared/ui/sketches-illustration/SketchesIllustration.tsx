import type { ReactElement } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { PIGMENTS } from "@/theme/colors.constant";
import { useAppTheme } from "@/theme/hooks/useAppTheme";

export const SketchesIllustration = (): ReactElement => {
  const { colors } = useAppTheme();
  const paper = { fill: colors.surface, stroke: colors.outline, strokeWidth: 1.5 };

  return (
    <Svg width={200} height={112} viewBox="0 0 200 112">
      <G transform="rotate(-8 40 66)">
        <Rect x={8} y={26} width={66} height={79} {...paper} />
        <Path
          d="M20 75c3-14 8-14 12-9s9 2 14-8"
          fill="none"
          stroke={PIGMENTS.yellow}
          strokeWidth={7}
          strokeLinecap="round"
        />
      </G>
      <G transform="rotate(8 160 66)">
        <Rect x={126} y={26} width={66} height={79} {...paper} />
        <Circle cx={165} cy={63} r={12} fill={PIGMENTS.orange} opacity={0.8} />
      </G>
      <Rect x={58} y={2} width={84} height={106} {...paper} />
      <Rect x={66} y={10} width={68} height={76} fill={colors.accentMuted} />
      <Circle cx={116} cy={30} r={8} fill={PIGMENTS.orange} />
      <Path d="M66 86l24-42 16 26 10-12 18 28z" fill={colors.accent} />
      <Rect x={66} y={94} width={14} height={6} fill={PIGMENTS.orange} />
      <Rect x={82} y={94} width={14} height={6} fill={PIGMENTS.yellow} />
      <Rect x={98} y={94} width={14} height={6} fill={colors.accent} />
    </Svg>
  );
};
