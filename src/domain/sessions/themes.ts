import uniq from "lodash/uniq";
import { MAX_THEME_COUNT, MAX_THEME_LENGTH } from "@/domain/records/session";

export type ThemesError = "tooLong" | "tooMany";

/** Themes are stored in this form, so "Trees", "trees " and "TREES" are one theme. */
export const normalizeTheme = (theme: string): string =>
  theme.normalize("NFC").trim().replace(/\s+/g, " ").toLowerCase();

/** `text` is one theme, or several separated by commas or written as hashtags. */
export const addThemes = (themes: string[], text: string): string[] =>
  uniq([...themes, ...text.split(/[,\n]|(?:^|\s)#/)].map(normalizeTheme)).filter(
    (theme) => theme !== "",
  );

export const findThemesError = (themes: string[]): ThemesError | null => {
  if (themes.some((theme) => theme.length > MAX_THEME_LENGTH)) {
    return "tooLong";
  }
  return themes.length > MAX_THEME_COUNT ? "tooMany" : null;
};
