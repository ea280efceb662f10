import { useTranslation } from "react-i18next";
import { usePosition } from "@/lib/location/usePosition";
import { usePermission } from "@/lib/queries/usePermission";
import type { Position } from "@/lib/services/location.types";
import { showToast } from "@/shared/ui/toast-host/toast-store";

/**
 * The returned function reads the position because the user asked for it, so it may prompt or open
 * system settings. It resolves to null when there is no position, after telling the user why.
 */
export const useLocateUser = (): (() => Promise<Position | null>) => {
  const { t } = useTranslation();
  const permission = usePermission("location");
  const { refreshPosition } = usePosition();

  return async () => {
    if (permission.status === "blocked") {
      await permission.openSettings();
      return null;
    }
    if (permission.status !== "granted" && (await permission.requestPermission()) !== "granted") {
      return null;
    }
    const position = await refreshPosition();
    if (position === null) {
      showToast({ message: t("map.location.unavailable") });
    }
    return position;
  };
};
