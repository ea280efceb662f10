import kebabCase from "lodash/kebabCase";

/** At four bytes a character, this stays below the 255 bytes that file systems allow. */
const MAX_STEM_LENGTH = 60;
const DEFAULT_STEM = "pochade";

export const buildFileName = (title: string, extension: "jpg" | "pdf"): string => {
  const stem = [...kebabCase(title)].slice(0, MAX_STEM_LENGTH).join("");
  return `${stem || DEFAULT_STEM}.${extension}`;
};
