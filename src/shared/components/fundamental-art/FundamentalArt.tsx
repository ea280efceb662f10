import range from "lodash/range";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Ellipse, Path, Rect } from "react-native-svg";
import type { Fundamental } from "@/domain/challenges/fundamental";
import { PIGMENTS } from "@/theme/colors.constant";
import { RADIUS } from "@/theme/layout.constant";

const VALUE_STEPS = ["#F1EEE6", "#C6C1B6", "#8C867A", "#514E47", PIGMENTS.black];
const SOFT_EDGE_OFFSETS = range(0, 20, 1.25);

const OUTLINE_COLOR = "rgba(128, 128, 128, 0.5)";

const DRAWINGS: Record<Fundamental, ReactNode> = {
  value: VALUE_STEPS.map((fill, index) => (
    <Rect key={fill} x={index * 12} width={60 - index * 12} height={60} fill={fill} />
  )),
  colour: (
    <>
      <Rect width={60} height={60} fill="#F1EEE6" />
      <Circle cx={30} cy={21} r={14} fill={PIGMENTS.yellow} />
      <Circle cx={21} cy={37} r={14} fill={PIGMENTS.red} fillOpacity={0.85} />
      <Circle cx={39} cy={37} r={14} fill="#2F66C2" fillOpacity={0.78} />
    </>
  ),
  composition: (
    <>
      <Rect width={60} height={60} fill="#2F5A62" />
      <Path d="M20 0v60M40 0v60M0 20h60M0 40h60" stroke={PIGMENTS.white} strokeOpacity={0.55} />
      <Circle cx={40} cy={20} r={8} fill={PIGMENTS.yellow} />
    </>
  ),
  line: (
    <>
      <Rect width={60} height={60} fill="#F1DDB8" />
      <Path
        d="M8 45C13 20 21 11 27 15s0 31-4 29 4-26 14-25-1 21 6 22c4 1 7-1 9-4"
        fill="none"
        stroke={PIGMENTS.black}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
    </>
  ),
  perspective: (
    <>
      <Rect width={60} height={60} fill="#C9DBEA" />
      <Rect y={25} width={60} height={35} fill={PIGMENTS.green} />
      <Path d="M30 25l22 35H8z" fill="#F4E7CB" />
      <Path d="M52 8l5 36H47zM42 16l3 19h-6zM36 21l1.6 9h-3.2z" fill="#2F5A3E" />
    </>
  ),
  edges: (
    <>
      <Rect width={60} height={60} fill="#F3DDE0" />
      {SOFT_EDGE_OFFSETS.map((offset) => (
        <Circle
          key={offset}
          cx={22 + offset}
          cy={30}
          r={16}
          fill={PIGMENTS.rose}
          fillOpacity={0.14}
        />
      ))}
      <Circle cx={22} cy={30} r={16} fill={PIGMENTS.rose} />
    </>
  ),
  light: (
    <>
      <Rect width={60} height={60} fill={PIGMENTS.yellow} />
      <Ellipse cx={37} cy={45} rx={19} ry={5} fill={PIGMENTS.sienna} />
      <Circle cx={27} cy={29} r={16} fill={PIGMENTS.paper} />
      <Path d="M38.3 17.7a16 16 0 0 1-22.6 22.6c11-1 21.6-11.6 22.6-22.6z" fill={PIGMENTS.violet} />
    </>
  ),
};

type FundamentalArtProps = { fundamental: Fundamental; size: number };

export const FundamentalArt = ({ fundamental, size }: FundamentalArtProps): ReactElement => (
  <View aria-hidden style={styles.frame}>
    <Svg width={size} height={size} viewBox="0 0 60 60">
      {DRAWINGS[fundamental]}
      {/* Separates the drawings' black and white areas from the surface of either theme. */}
      <Rect width={60} height={60} fill="none" stroke={OUTLINE_COLOR} />
    </Svg>
  </View>
);

const styles = StyleSheet.create({ frame: { borderRadius: RADIUS.image, overflow: "hidden" } });
