import { convertHexToOklab, getColorDistance } from "./color-distance";

/** Each family runs from light to dark. The values approximate the paints on a screen. */
export const PAINT_FAMILIES = [
  {
    id: "yellows",
    paints: [
      { id: "naplesYellow", hex: "#f5dfa0" },
      { id: "lemonYellow", hex: "#f4e64e" },
      { id: "cadmiumYellow", hex: "#f7c521" },
      { id: "indianYellow", hex: "#eea22b" },
      { id: "cadmiumOrange", hex: "#ec7a23" },
      { id: "burntOrange", hex: "#c65a1e" },
    ],
  },
  {
    id: "reds",
    paints: [
      { id: "shellPink", hex: "#f5c4b4" },
      { id: "coral", hex: "#ef8872" },
      { id: "vermilion", hex: "#e2492d" },
      { id: "cadmiumRed", hex: "#c72a26" },
      { id: "alizarinCrimson", hex: "#961c33" },
      { id: "peryleneMaroon", hex: "#5f1f24" },
    ],
  },
  {
    id: "violets",
    paints: [
      { id: "lavender", hex: "#bdb4de" },
      { id: "pottersPink", hex: "#c9939b" },
      { id: "permanentRose", hex: "#dc4f82" },
      { id: "cobaltViolet", hex: "#9763b0" },
      { id: "magenta", hex: "#a12a6e" },
      { id: "dioxazinePurple", hex: "#43266b" },
    ],
  },
  {
    id: "blues",
    paints: [
      { id: "kingsBlue", hex: "#a5c6e8" },
      { id: "ceruleanBlue", hex: "#4a9bd1" },
      { id: "cobaltBlue", hex: "#2a62b8" },
      { id: "ultramarine", hex: "#2a3a9f" },
      { id: "prussianBlue", hex: "#14405f" },
      { id: "indigo", hex: "#1e2643" },
    ],
  },
  {
    id: "blueGreens",
    paints: [
      { id: "celadon", hex: "#b4d8c6" },
      { id: "cobaltTeal", hex: "#4fbdb9" },
      { id: "emeraldGreen", hex: "#2aa574" },
      { id: "cobaltTurquoise", hex: "#2d8396" },
      { id: "viridian", hex: "#23775f" },
      { id: "phthaloGreen", hex: "#0f4a41" },
    ],
  },
  {
    id: "greens",
    paints: [
      { id: "greenGold", hex: "#bdb83c" },
      { id: "leafGreen", hex: "#86b549" },
      { id: "terreVerte", hex: "#77906c" },
      { id: "sapGreen", hex: "#4d7a2c" },
      { id: "oliveGreen", hex: "#66652c" },
      { id: "hookersGreen", hex: "#2a4f2a" },
    ],
  },
  {
    id: "earths",
    paints: [
      { id: "buffTitanium", hex: "#dfcdae" },
      { id: "yellowOchre", hex: "#cf9f45" },
      { id: "rawSienna", hex: "#b47a3a" },
      { id: "burntSienna", hex: "#97482a" },
      { id: "rawUmber", hex: "#6e573b" },
      { id: "burntUmber", hex: "#4a2f22" },
    ],
  },
  {
    id: "neutrals",
    paints: [
      { id: "titaniumWhite", hex: "#f8f7f2" },
      { id: "silverGrey", hex: "#c6c8c9" },
      { id: "warmGrey", hex: "#a0978a" },
      { id: "davysGrey", hex: "#6d706b" },
      { id: "paynesGrey", hex: "#414d5c" },
      { id: "ivoryBlack", hex: "#1d1c1a" },
    ],
  },
] as const;

export type Paint = (typeof PAINT_FAMILIES)[number]["paints"][number];

const PAINTS = PAINT_FAMILIES.flatMap<Paint>(({ paints }) => paints).map((paint) => ({
  paint,
  oklab: convertHexToOklab(paint.hex),
}));

export const findNearestPaint = (hex: string): Paint => {
  const color = convertHexToOklab(hex);
  return PAINTS.reduce((nearest, candidate) =>
    getColorDistance(color, candidate.oklab) < getColorDistance(color, nearest.oklab)
      ? candidate
      : nearest,
  ).paint;
};
