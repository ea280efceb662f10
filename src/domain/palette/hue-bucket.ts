import { convertRgbToHsl, parseHex, type Rgb, serializeHex } from "culori/fn";
import compact from "lodash/compact";
import groupBy from "lodash/groupBy";
import meanBy from "lodash/meanBy";

// The bands are uneven because HSL hue is: equal ones would call golden yellows orange.
const HUE_BANDS = [
  { hue: "red", endDegrees: 15 },
  { hue: "orange", endDegrees: 38 },
  { hue: "yellow", endDegrees: 65 },
  { hue: "lime", endDegrees: 95 },
  { hue: "green", endDegrees: 140 },
  { hue: "emerald", endDegrees: 165 },
  { hue: "teal", endDegrees: 192 },
  { hue: "azure", endDegrees: 218 },
  { hue: "blue", endDegrees: 248 },
  { hue: "violet", endDegrees: 285 },
  { hue: "magenta", endDegrees: 320 },
  { hue: "rose", endDegrees: 348 },
] as const;

type HueBucket = (typeof HUE_BANDS)[number]["hue"] | "neutral";

/** `share` is the bucket's fraction of all swatches. */
export type ColorUsage = { bucket: HueBucket; meanColor: string; share: number };

const HUE_BUCKETS: HueBucket[] = [...HUE_BANDS.map(({ hue }) => hue), "neutral"];

// Chroma is the range of the RGB channels, from 0 to 1.
const MIN_CHROMA = 0.1;

const getHueBucket = (color: Rgb): HueBucket => {
  const { r, g, b } = color;
  if (Math.max(r, g, b) - Math.min(r, g, b) < MIN_CHROMA) {
    return "neutral";
  }
  const { h: hueDegrees = 0 } = convertRgbToHsl(color);
  return HUE_BANDS.find(({ endDegrees }) => hueDegrees < endDegrees)?.hue ?? "red";
};

const calculateMeanColor = (colors: Rgb[]): string =>
  serializeHex({
    mode: "rgb",
    r: meanBy(colors, "r"),
    g: meanBy(colors, "g"),
    b: meanBy(colors, "b"),
  });

/** Returns the buckets that have swatches, in hue order with neutrals last. */
export const groupSwatchesByHue = (swatches: string[]): ColorUsage[] => {
  const colorsByBucket = groupBy(compact(swatches.map(parseHex)), getHueBucket);
  return HUE_BUCKETS.flatMap((bucket) => {
    const colors = colorsByBucket[bucket];
    return colors
      ? { bucket, meanColor: calculateMeanColor(colors), share: colors.length / swatches.length }
      : [];
  });
};
