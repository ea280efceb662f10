import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { wrapLongitude } from "@/domain/geo/geodesy";
import type { Coordinates, SpotType } from "@/domain/records/spot";
import type { SpotSummary } from "@/domain/spots/spot-summary";
import { usePosition } from "@/lib/location/usePosition";
import type { MapCamera, MapViewHandle, MapViewport } from "@/lib/services/map-view.types";
import { useServices } from "@/lib/services/ServicesContext";
import { useAndroidBack } from "@/shared/hooks/useAndroidBack";
import { Button } from "@/shared/ui/button/Button";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { Text } from "@/shared/ui/text/Text";
import { SCREEN_GUTTER, SPACING } from "@/theme/layout.constant";
import { buildCamera, STREET_ZOOM } from "../../camera/camera";
import { useBaseMap } from "../../hooks/useBaseMap";
import { useLocateUser } from "../../hooks/useLocateUser";
import { useSpotIndex } from "../../hooks/useSpotIndex";
import { buildClusterMarker, buildPositionMarker } from "../../markers/build-markers";
import { BaseMapNotice } from "../base-map-notice/BaseMapNotice";
import { CenterPin } from "../center-pin/CenterPin";
import { MapCredit } from "../map-credit/MapCredit";

// Below this zoom one point covers tens of meters, too coarse for the auto-spot radius.
const MIN_PIN_ZOOM = 11;

type PinPickerProps = {
  initialCamera: MapCamera;
  spotType: SpotType;
  /** Drawn as landmarks. */
  otherSpots: SpotSummary[];
  onConfirm: (coordinates: Coordinates) => void;
  onCancel: () => void;
};

/** A map that moves under a fixed pin. */
export const PinPicker = ({
  initialCamera,
  spotType,
  otherSpots,
  onConfirm,
  onCancel,
}: PinPickerProps): ReactElement => {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { position } = usePosition();
  const locateUser = useLocateUser();
  const mapRef = useRef<MapViewHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const baseMap = useBaseMap(viewport);
  const spotIndex = useSpotIndex(otherSpots);
  useAndroidBack(onCancel);

  const { center, zoom } = viewport ?? initialCamera;
  const isZoomedIn = zoom >= MIN_PIN_ZOOM;
  const clusters = viewport ? spotIndex.listClusters(viewport.bounds, viewport.zoom) : [];

  const moveToPosition = async (): Promise<void> => {
    const currentPosition = await locateUser();
    if (currentPosition !== null) {
      mapRef.current?.moveCamera(buildCamera(currentPosition, STREET_ZOOM));
    }
  };

  return (
    <>
      <ScreenHeader title={t("spots.editor.placePin")} onExit={onCancel} />
      <View style={styles.map}>
        <MapView
          ref={mapRef}
          mapStyle={baseMap.mapStyle}
          authorization={baseMap.authorization}
          initialCamera={initialCamera}
          markers={[
            ...(position ? [buildPositionMarker(position)] : []),
            ...clusters.map((cluster) => buildClusterMarker(cluster, false)),
          ]}
          onViewportChange={(nextViewport) => setViewport(nextViewport)}
        />
        <CenterPin spotType={spotType} />
        <View style={styles.overlay}>
          <View style={styles.controls}>
            <View style={styles.notice}>
              <BaseMapNotice baseMap={baseMap} />
            </View>
            <IconButton
              icon={LocateFixed}
              accessibilityLabel={t("map.location.center")}
              isOutlined
              onPress={moveToPosition}
            />
          </View>
          <MapCredit attribution={baseMap.attribution} />
        </View>
      </View>
      <ScreenFooter>
        <Text variant="caption" color="textSecondary" align="center" style={styles.hint}>
          {t(isZoomedIn ? "spots.editor.pinHint" : "spots.editor.zoomHint")}
        </Text>
        <Button
          label={t("spots.editor.confirmPin")}
          isDisabled={!isZoomedIn}
          onPress={() => onConfirm({ lat: center.lat, lng: wrapLongitude(center.lng) })}
        />
      </ScreenFooter>
    </>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
  overlay: {
    position: "absolute",
    inset: 0,
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  controls: {
    flexDirection: "row",
    gap: SPACING.sm,
    padding: SCREEN_GUTTER,
    pointerEvents: "box-none",
  },
  notice: { flex: 1, pointerEvents: "box-none" },
  hint: { marginBottom: SPACING.xs },
});
