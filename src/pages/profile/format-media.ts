import capitalize from "lodash/capitalize";
import type { Medium } from "@/domain/records/medium";
import { i18n } from "@/lib/i18n/i18n";

const MAX_LISTED_MEDIUM_COUNT = 2;

/** "Watercolour, oil", or "Watercolour +2" for a list that would not fit a row. */
export const formatMediaSummary = (media: Medium[]): string => {
  const names = media.map((medium) => i18n.t(`common.media.${medium}`));
  if (names.length === 0) {
    return i18n.t("profile.edit.noMedia");
  }
  return names.length > MAX_LISTED_MEDIUM_COUNT
    ? `${names[0]} +${names.length - 1}`
    : capitalize(names.join(", "));
};
