import { findNearestPaint } from "@/domain/palette/paint-colors";
import { i18n } from "./i18n";

/** Names a swatch for screen readers, after the nearest paint of the colour grid. */
export const formatColorName = (hex: string): string => {
  const paint = findNearestPaint(hex);
  const name = i18n.t(`palette.paints.${paint.id}`);
  return paint.hex === hex ? name : i18n.t("palette.nearPaint", { name });
};
