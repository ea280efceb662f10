import { millisecondsInHour } from "date-fns/constants";
import range from "lodash/range";
import type { Coordinates } from "@/domain/records/spot";
import { type Daylight, findSunPosition } from "./daylight";

const HALF_DAY_MS = 12 * millisecondsInHour;
const NIGHT_MARGIN_MS = 0.75 * millisecondsInHour;
const PATH_SEGMENT_COUNT = 32;
// suncalc's golden hour lasts while the sun is below this altitude.
const GOLDEN_ALTITUDE_DEGREES = 6;
// A sun that peaks below this altitude draws a flatter arc.
const FULL_HEIGHT_ALTITUDE_DEGREES = 30;

type ChartPoint = { x: number; y: number };

export type ChartSpan = { start: number; end: number };

/** Every value is from 0 to 1: `x` along the day, `y` up from the horizon. */
export type SunChartData = {
  path: ChartPoint[];
  /** Null while the sun is down. */
  sun: ChartPoint | null;
  /** From sunrise to sunset. */
  daySpan: ChartSpan;
  /** Between the morning and the evening golden hour. */
  highSunSpan: ChartSpan | null;
};

/** Returns null in polar night, when the sun has no path to draw. */
export const buildSunChart = (
  coordinates: Coordinates,
  daylight: Daylight,
  now: Date,
): SunChartData | null => {
  if (daylight.dayType === "polarNight") {
    return null;
  }
  const noonMs = daylight.solarNoon.getTime();
  const sunriseMs = daylight.sunrise?.getTime() ?? noonMs - HALF_DAY_MS;
  const sunsetMs = daylight.sunset?.getTime() ?? noonMs + HALF_DAY_MS;
  const startMs = Math.max(noonMs - HALF_DAY_MS, sunriseMs - NIGHT_MARGIN_MS);
  const endMs = Math.min(noonMs + HALF_DAY_MS, sunsetMs + NIGHT_MARGIN_MS);

  const getAltitude = (timeMs: number): number =>
    findSunPosition(coordinates, new Date(timeMs))?.altitude ?? 0;
  const topAltitude = Math.max(getAltitude(noonMs), FULL_HEIGHT_ALTITUDE_DEGREES);
  const getX = (timeMs: number): number => (timeMs - startMs) / (endMs - startMs);
  const getPoint = (timeMs: number): ChartPoint => ({
    x: getX(timeMs),
    y: getAltitude(timeMs) / topAltitude,
  });
  const stepMs = (sunsetMs - sunriseMs) / PATH_SEGMENT_COUNT;

  return {
    path: range(PATH_SEGMENT_COUNT + 1).map((index) => getPoint(sunriseMs + index * stepMs)),
    sun: findSunPosition(coordinates, now) && getPoint(now.getTime()),
    daySpan: { start: getX(sunriseMs), end: getX(sunsetMs) },
    highSunSpan:
      getAltitude(noonMs) <= GOLDEN_ALTITUDE_DEGREES
        ? null
        : {
            start: getX(daylight.goldenHourEnd?.getTime() ?? sunriseMs),
            end: getX(daylight.goldenHourStart?.getTime() ?? sunsetMs),
          },
  };
};
