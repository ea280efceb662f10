import { convertRgbToHsl, parseHex, type Rgb, serializeHex } from "culori/fn";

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

type ChannelSums = { r: number; g: number; b: number; swatchCount: number };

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

const calculateMeanColor = ({ r, g, b, swatchCount }: ChannelSums): string =>
  serializeHex({ mode: "rgb", r: r / swatchCount, g: g / swatchCount, b: b / swatchCount });

/** Returns the buckets that have swatches, in hue order with neutrals last. */
export const groupSwatchesByHue = (swatches: string[]): ColorUsage[] => {
  // Running sums, because holding every parsed color of a long history slows garbage collection.
  const sumsByBucket = new Map<HueBucket, ChannelSums>();
  for (const swatch of swatches) {
    const color = parseHex(swatch);
    if (color === undefined) {
      throw new Error(`swatch "${swatch}" is not a hexadecimal colour`);
    }
    const bucket = getHueBucket(color);
    const sums = sumsByBucket.get(bucket) ?? { r: 0, g: 0, b: 0, swatchCount: 0 };
    sums.r += color.r;
    sums.g += color.g;
    sums.b += color.b;
    sums.swatchCount += 1;
    sumsByBucket.set(bucket, sums);
  }
  return HUE_BUCKETS.flatMap((bucket) => {
    const sums = sumsByBucket.get(bucket);
    return sums
      ? { bucket, meanColor: calculateMeanColor(sums), share: sums.swatchCount / swatches.length }
      : [];
  });
};
