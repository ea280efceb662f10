import { convertOklabToRgb, convertRgbToHsl, serializeHex } from "culori/fn";
import meanBy from "lodash/meanBy";
import { convertHexToOklab } from "./color-distance";

// Ordered by HSL hue angle, with red centred on 0 degrees.
const HUES = [
  "red",
  "orange",
  "yellow",
  "lime",
  "green",
  "emerald",
  "teal",
  "azure",
  "blue",
  "violet",
  "magenta",
  "rose",
] as const;

export const HUE_BUCKETS = [...HUES, "neutral"] as const;

export type HueBucket = (typeof HUE_BUCKETS)[number];

const BUCKET_DEGREES = 360 / HUES.length;
const MIN_OKLAB_CHROMA = 0.025;

export const getHueBucket = (swatch: string): HueBucket => {
  const color = convertHexToOklab(swatch);
  if (Math.hypot(color.a, color.b) < MIN_OKLAB_CHROMA) {
    return "neutral";
  }
  const { h: hueDegrees = 0 } = convertRgbToHsl(convertOklabToRgb(color));
  return HUES[Math.round(hueDegrees / BUCKET_DEGREES)] ?? "red";
};

export const calculateMeanColor = (swatches: string[]): string => {
  const colors = swatches.map(convertHexToOklab);
  return serializeHex(
    convertOklabToRgb({ l: meanBy(colors, "l"), a: meanBy(colors, "a"), b: meanBy(colors, "b") }),
  );
};
