import { MAX_SWATCH_COUNT } from "@/domain/records/session";

/** Returns `palette` unchanged when it is full or already has `color`. */
export const addSwatch = (palette: string[], color: string): string[] =>
  palette.length >= MAX_SWATCH_COUNT || palette.includes(color) ? palette : [...palette, color];
