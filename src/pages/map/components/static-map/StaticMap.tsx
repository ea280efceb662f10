import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Coordinates, SpotType } from "@/domain/records/spot";
import type { MapViewport } from "@/lib/services/map-view.types";
import { useServices } from "@/lib/services/ServicesContext";
import { buildCamera, STREET_ZOOM } from "../../camera/camera";
import { useBaseMap } from "../../hooks/useBaseMap";
import { CenterPin } from "../center-pin/CenterPin";
import { MapCredit } from "../map-credit/MapCredit";

const MAP_HEIGHT = 140;

type StaticMapProps = { coordinates: Coordinates; spotType: SpotType };

/** A map of one pin that takes no touches, so the form around it scrolls. */
export const StaticMap = ({ coordinates, spotType }: StaticMapProps): ReactElement => {
  const { MapView } = useServices();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const baseMap = useBaseMap(viewport);

  return (
    <View style={styles.map}>
      <MapView
        mapStyle={baseMap.mapStyle}
        authorization={baseMap.authorization}
        initialCamera={buildCamera(coordinates, STREET_ZOOM)}
        markers={[]}
        onViewportChange={(nextViewport) => setViewport(nextViewport)}
      />
      <CenterPin spotType={spotType} />
      <View style={styles.credit}>
        <MapCredit attribution={baseMap.attribution} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, overflow: "hidden", pointerEvents: "none" },
  credit: { position: "absolute", left: 0, right: 0, bottom: 0 },
});
