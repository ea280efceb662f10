import KeyRound from "lucide-react-native/icons/key-round";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { BaseMap } from "../../hooks/useBaseMap";
import { MapBanner } from "../map-banner/MapBanner";

const FAILURE_ICONS = { offline: WifiOff, unconfigured: KeyRound, failed: TriangleAlert };

/** Says why the map shows no streets. */
export const BaseMapNotice = ({
  baseMap: { failure, reloadTiles },
}: {
  baseMap: BaseMap;
}): ReactElement | null => {
  const { t } = useTranslation();

  if (failure === null) {
    return null;
  }
  return (
    <MapBanner
      icon={FAILURE_ICONS[failure]}
      title={t(`map.baseMap.${failure}.title`)}
      message={t(`map.baseMap.${failure}.message`)}
      action={
        failure === "failed" ? { label: t("common.tryAgain"), onPress: reloadTiles } : undefined
      }
    />
  );
};
