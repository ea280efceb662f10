export const FUNDAMENTALS = [
  "value",
  "colour",
  "composition",
  "line",
  "perspective",
  "edges",
  "light",
] as const;

export type Fundamental = (typeof FUNDAMENTALS)[number];
