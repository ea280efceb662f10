import { convertRgbToOklab, type Oklab, parseHex } from "culori/fn";

export const convertHexToOklab = (hex: string): Oklab => {
  const rgb = parseHex(hex);
  if (rgb === undefined) {
    throw new Error(`hex "${hex}" is not a hexadecimal colour`);
  }
  return convertRgbToOklab(rgb);
};

/** The perceived difference: 0 for equal colours, 1 between black and white. */
export const getColorDistance = (first: Oklab, second: Oklab): number =>
  Math.hypot(first.l - second.l, first.a - second.a, first.b - second.b);
