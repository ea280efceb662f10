import { router, useIsFocused } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { calculateBounds } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/records/spot";
import type { SpotSummary } from "@/domain/spots/spot-summary";
import { usePosition } from "@/lib/location/usePosition";
import type { MapViewport } from "@/lib/services/map-view.types";
import { useServices } from "@/lib/services/ServicesContext";
import { useAddSpot } from "@/shared/hooks/useAddSpot";
import { buildCamera, getVisibleCenter, NEIGHBORHOOD_ZOOM } from "../../camera/camera";
import { useBaseMap } from "../../hooks/useBaseMap";
import { useMapCamera } from "../../hooks/useMapCamera";
import { useMapLayout } from "../../hooks/useMapLayout";
import { useMapSelection } from "../../hooks/useMapSelection";
import { useNearbySearch } from "../../hooks/useNearbySearch";
import { useSpotIndex } from "../../hooks/useSpotIndex";
import { listMapMarkers } from "../../markers/list-map-markers";
import { MapOverlay } from "../map-overlay/MapOverlay";
import { MapToolbar } from "../map-toolbar/MapToolbar";
import { NearbySheet } from "../nearby-sheet/NearbySheet";
import { SelectionSheet } from "../selection-sheet/SelectionSheet";

// Framing every result would shrink a dense city center until its pins overlap.
const FRAMED_PLACE_COUNT = 6;

type SpotMapProps = {
  spots: SpotSummary[];
  isNearbyRequested: boolean;
  linkedSpotId: string | undefined;
  viewport: MapViewport | null;
  onViewportChange: (viewport: MapViewport) => void;
  onShowList: () => void;
};

export const SpotMap = ({
  spots,
  isNearbyRequested,
  linkedSpotId,
  viewport,
  onViewportChange,
  onShowList,
}: SpotMapProps): ReactElement => {
  const { MapView } = useServices();
  const isFocused = useIsFocused();
  const { status, position } = usePosition({ isTracking: isFocused });
  const addSpot = useAddSpot();
  const layout = useMapLayout();
  const { mapRef, initialCamera, stopFollowing, moveCamera, fitBounds } = useMapCamera({
    spots,
    position,
    viewport,
  });
  const baseMap = useBaseMap(viewport);
  const spotIndex = useSpotIndex(spots);
  const sheetPosition = useSharedValue(layout.mapHeight);
  const [hasPanned, setHasPanned] = useState(false);

  const isNearbyOpen = isNearbyRequested && status !== "denied";
  const { zoom } = viewport ?? initialCamera;
  const { selection, selectedPlaceId, setSelection, selectPlace, selectCluster, revealSpot } =
    useMapSelection({ spotIndex, zoom, layout, linkedSpotId, moveCamera });
  const padding = isNearbyOpen ? layout.nearbyPadding : undefined;
  const visibleCenter = viewport
    ? getVisibleCenter(viewport, layout.mapHeight, selection ? layout.placePadding : padding)
    : initialCamera.center;

  const nearby = useNearbySearch({
    isEnabled: isNearbyOpen,
    spots,
    onResults: (center, places) => {
      // Results also arrive as the user walks; those must not take the camera from them.
      if (selection !== null || hasPanned) {
        return;
      }
      if (places.length === 0) {
        moveCamera(center, NEIGHBORHOOD_ZOOM, padding);
      } else {
        fitBounds(
          calculateBounds(center, places.slice(0, FRAMED_PLACE_COUNT)),
          layout.nearbyPadding,
        );
      }
    },
  });

  const addSpotAtCenter = async (): Promise<void> => {
    const spotId = await addSpot(buildCamera(visibleCenter, zoom));
    if (spotId !== null) {
      await revealSpot(spotId, { isJustSaved: true });
    }
  };

  const searchAround = (areaCenter: Coordinates | null): void => {
    setSelection(null);
    setHasPanned(false);
    nearby.setAreaCenter(areaCenter);
  };

  // A link can open Nearby while the map is panned away or another sheet is open.
  const [wasNearbyRequested, setWasNearbyRequested] = useState(isNearbyRequested);
  if (isNearbyRequested !== wasNearbyRequested) {
    setWasNearbyRequested(isNearbyRequested);
    searchAround(null);
  }

  return (
    <View onLayout={layout.handleLayout} style={styles.map}>
      <MapView
        ref={mapRef}
        mapStyle={baseMap.mapStyle}
        authorization={baseMap.authorization}
        initialCamera={initialCamera}
        markers={listMapMarkers({
          position,
          clusters: viewport ? spotIndex.listClusters(viewport.bounds, viewport.zoom) : [],
          places: nearby.places ?? [],
          zoom,
          selectedSpotId: selection?.type === "spot" ? selection.spotId : null,
          selectedPlaceId,
          onPressCluster: (cluster) => selectCluster(cluster, padding),
          onPressPlace: selectPlace,
        })}
        onViewportChange={(nextViewport, isUserGesture) => {
          onViewportChange(nextViewport);
          if (isUserGesture) {
            stopFollowing();
            setHasPanned(true);
          }
        }}
        onPress={() => setSelection(null)}
      />
      <MapOverlay
        baseMap={baseMap}
        sheetPosition={isNearbyOpen || selection ? sheetPosition : null}
        hasSelection={selection !== null}
        onSearchArea={isNearbyOpen && hasPanned ? () => searchAround(visibleCenter) : null}
      >
        <MapToolbar
          isNearbyOpen={isNearbyOpen}
          hasNearbyFailed={nearby.failure === "network" || nearby.failure === "server"}
          onShowList={onShowList}
          onToggleNearby={() => router.setParams({ nearby: isNearbyOpen ? "0" : "1" })}
          onAddSpot={addSpotAtCenter}
          onLocate={(currentPosition) => {
            searchAround(null);
            moveCamera(currentPosition, Math.max(zoom, NEIGHBORHOOD_ZOOM), padding);
          }}
        />
      </MapOverlay>
      {selection && (
        <SelectionSheet
          selection={selection}
          maxHeight={layout.maxSheetHeight}
          sheetPosition={sheetPosition}
          onChange={setSelection}
        />
      )}
      {isNearbyOpen && !selection && (
        <NearbySheet
          search={nearby}
          layout={layout}
          sheetPosition={sheetPosition}
          selectedPlaceId={selectedPlaceId}
          onSelectPlace={selectPlace}
        />
      )}
    </View>
  );
};

// The map runs under the status bar.
const styles = StyleSheet.create({ map: { position: "absolute", inset: 0, overflow: "hidden" } });
