import { Archivo_800ExtraBold } from "@expo-google-fonts/archivo/800ExtraBold";
import { HankenGrotesk_400Regular } from "@expo-google-fonts/hanken-grotesk/400Regular";
import { HankenGrotesk_600SemiBold } from "@expo-google-fonts/hanken-grotesk/600SemiBold";
import { SpaceMono_400Regular } from "@expo-google-fonts/space-mono/400Regular";
import type { TextStyle } from "react-native";

export const FONT_ASSETS = {
  Archivo_800ExtraBold,
  HankenGrotesk_400Regular,
  HankenGrotesk_600SemiBold,
  SpaceMono_400Regular,
};

type VariantStyle = TextStyle & { fontFamily: keyof typeof FONT_ASSETS };

const display = { fontFamily: "Archivo_800ExtraBold" } satisfies VariantStyle;
const numerals = { ...display, fontVariant: ["tabular-nums"] } satisfies VariantStyle;

export const TEXT_STYLES = {
  timer: { ...numerals, fontSize: 88, lineHeight: 96, letterSpacing: -2 },
  figure: { ...numerals, fontSize: 56, lineHeight: 60, letterSpacing: -1 },
  title: { ...display, fontSize: 28, lineHeight: 32, textTransform: "uppercase" },
  /** A title in the case that the user typed. */
  name: { ...display, fontSize: 28, lineHeight: 32 },
  heading: { ...display, fontSize: 20, lineHeight: 24 },
  section: {
    ...display,
    fontSize: 14,
    lineHeight: 18,
    letterSpacing: 0.3,
    textTransform: "uppercase",
  },
  body: { fontFamily: "HankenGrotesk_400Regular", fontSize: 16, lineHeight: 22 },
  label: { fontFamily: "HankenGrotesk_600SemiBold", fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: "HankenGrotesk_400Regular", fontSize: 14, lineHeight: 20 },
  captionLabel: { fontFamily: "HankenGrotesk_600SemiBold", fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: "HankenGrotesk_400Regular", fontSize: 12, lineHeight: 16 },
  metadata: { fontFamily: "SpaceMono_400Regular", fontSize: 12, lineHeight: 16 },
} satisfies Record<string, VariantStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
