import { convertRgbToOklab, type Oklab, parseHex } from "culori/fn";

/** Plain Oklab distance understates hue and chroma against lightness. */
const CHROMA_WEIGHT = 2;

export const convertHexToOklab = (hex: string): Oklab => {
  const rgb = parseHex(hex);
  if (rgb === undefined) {
    throw new Error(`hex "${hex}" is not a hexadecimal colour`);
  }
  return convertRgbToOklab(rgb);
};

/** The perceived difference: 0 for equal colours, 1 between black and white. */
export const getColorDistance = (first: Oklab, second: Oklab): number =>
  Math.hypot(
    first.l - second.l,
    CHROMA_WEIGHT * (first.a - second.a),
    CHROMA_WEIGHT * (first.b - second.b),
  );
