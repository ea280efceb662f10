import CircleDashed from "lucide-react-native/icons/circle-dashed";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usePosition } from "@/lib/location/usePosition";
import { usePermission } from "@/lib/queries/usePermission";
import { useWindowClass } from "@/shared/hooks/useWindowClass";
import { Button } from "@/shared/ui/button/Button";
import { useLocateUser } from "../../hooks/useLocateUser";
import { MapBanner } from "../map-banner/MapBanner";

/** Offers the way to a precise position, while location is denied or approximate. */
export const LocationNotice = (): ReactElement | null => {
  const { t } = useTranslation();
  const { isNarrow } = useWindowClass();
  const { status } = usePosition();
  const { openSettings } = usePermission("location");
  const locateUser = useLocateUser();

  switch (status) {
    case "denied":
      return (
        <Button
          label={t("map.location.enable")}
          icon={isNarrow ? undefined : LocateFixed}
          variant="secondary"
          size="compact"
          onPress={locateUser}
        />
      );
    case "approximate":
      return (
        <MapBanner
          icon={CircleDashed}
          title={t("map.location.approximate.title")}
          message={t("map.location.approximate.message")}
          action={{ label: t("map.location.approximate.action"), onPress: openSettings }}
        />
      );
    default:
      return null;
  }
};
