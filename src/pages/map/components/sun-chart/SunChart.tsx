import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Rect } from "react-native-svg";
import type { ChartSpan, SunChartData } from "@/domain/light/sun-chart";
import { PIGMENTS } from "@/theme/colors.constant";
import { useAppTheme } from "@/theme/hooks/useAppTheme";

const CHART_HEIGHT = 64;
const BAR_HEIGHT = 8;
const SUN_RADIUS = 8;
const HORIZON_Y = CHART_HEIGHT - BAR_HEIGHT;
const BAND_COLORS = { night: "#4A5390", golden: "#F4995C", day: "#BFD5E4" };

const toPercent = (fraction: number): string => `${fraction * 100}%`;

const getY = (fraction: number): number => HORIZON_Y - fraction * (HORIZON_Y - SUN_RADIUS);

const renderBand = (span: ChartSpan | null, color: string): ReactElement | null =>
  span && (
    <Rect
      x={toPercent(span.start)}
      y={HORIZON_Y}
      width={toPercent(span.end - span.start)}
      height={BAR_HEIGHT}
      fill={color}
    />
  );

/** The sun's path over bands of night, golden hour and day. The text beside it gives the times. */
export const SunChart = ({ chart }: { chart: SunChartData }): ReactElement => {
  const { colors } = useAppTheme();

  return (
    <View aria-hidden>
      <Svg width="100%" height={CHART_HEIGHT}>
        {chart.path.map(({ x, y }) => (
          <Circle key={x} cx={toPercent(x)} cy={getY(y)} r={1.3} fill={colors.outline} />
        ))}
        {renderBand({ start: 0, end: 1 }, BAND_COLORS.night)}
        {renderBand(chart.daySpan, BAND_COLORS.golden)}
        {renderBand(chart.highSunSpan, BAND_COLORS.day)}
        {chart.sun && (
          <Circle
            cx={toPercent(chart.sun.x)}
            cy={getY(chart.sun.y)}
            r={SUN_RADIUS}
            fill={PIGMENTS.yellow}
          />
        )}
      </Svg>
    </View>
  );
};
