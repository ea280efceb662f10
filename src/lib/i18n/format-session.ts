import type { Session } from "@/domain/records/session";
import { i18n } from "./i18n";

export const formatSessionTitle = ({
  title,
  medium,
}: Pick<Session, "title" | "medium">): string => {
  if (title !== null) {
    return title;
  }
  return medium === "other"
    ? i18n.t("common.untitledOtherSession")
    : i18n.t("common.untitledSession", { medium: i18n.t(`common.media.${medium}`) });
};
