const SCHEME_INDEPENDENT_COLORS = {
  star: "#F2C230",
  /** The backing of labels and buttons that are drawn over a photo. */
  photoOverlay: "rgba(17, 17, 19, 0.78)",
  onPhotoOverlay: "#F3F0E8",
  backdrop: "rgba(0, 0, 0, 0.55)",
};

const LIGHT_COLORS = {
  ...SCHEME_INDEPENDENT_COLORS,
  background: "#F7F4ED",
  surface: "#FFFFFF",
  surfaceMuted: "#EEEAE0",
  divider: "#DDD7CA",
  outline: "#8C867A",
  textPrimary: "#1A1917",
  textSecondary: "#5C584F",
  accent: "#2B3FCB",
  onAccent: "#FFFFFF",
  accentMuted: "#E4E7FB",
  streak: "#BF3A17",
  success: "#1B7043",
  warning: "#835500",
  error: "#B3261E",
};

export type Colors = typeof LIGHT_COLORS;

export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...SCHEME_INDEPENDENT_COLORS,
  background: "#111113",
  surface: "#1B1B1E",
  surfaceMuted: "#252529",
  divider: "#323237",
  outline: "#76767E",
  textPrimary: "#F3F0E8",
  textSecondary: "#AFABA1",
  accent: "#9BA8FF",
  onAccent: "#11132B",
  accentMuted: "#22264A",
  streak: "#FF8A5C",
  success: "#63D08E",
  warning: "#E8B44F",
  error: "#FF8577",
};

export type ColorScheme = "light" | "dark";

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Colors for illustrations and badges; the same in both schemes. */
export const PIGMENTS = {
  ultramarine: "#2B3FCB",
  cerulean: "#7FA8D9",
  teal: "#2F7F78",
  green: "#7FA046",
  yellow: "#F2C230",
  ochre: "#B07A0F",
  sienna: "#C8702A",
  orange: "#F0643C",
  red: "#D23F2A",
  rose: "#C25579",
  violet: "#5A4AA8",
  paper: "#F7F4ED",
  white: "#FFFFFF",
  black: "#1A1917",
} as const;
