export const MEDIA = [
  "watercolour",
  "oil",
  "acrylic",
  "gouache",
  "pencil",
  "ink",
  "pastel",
  "digital",
  "other",
] as const;

export type Medium = (typeof MEDIA)[number];
