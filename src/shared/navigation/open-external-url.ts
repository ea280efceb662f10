import { openURL } from "expo-linking";
import { i18n } from "@/lib/i18n/i18n";
import { showToast } from "@/shared/ui/toast-host/toast-store";

export const openExternalUrl = (url: string): void => {
  openURL(url).catch(() => showToast({ message: i18n.t("common.errors.linkFailed") }));
};
