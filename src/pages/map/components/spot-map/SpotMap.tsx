import { router, useIsFocused } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { calculateBounds } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/records/spot";
import type { SpotCluster } from "@/domain/spots/spot-clusters";
import type { SpotSummary } from "@/domain/spots/spot-summary";
import type { Place } from "@/lib/api/generated/types.gen";
import { usePosition } from "@/lib/location/usePosition";
import type { MapViewport } from "@/lib/services/map-view.types";
import { useServices } from "@/lib/services/ServicesContext";
import { useAddSpot } from "@/shared/hooks/useAddSpot";
import { useAndroidBack } from "@/shared/hooks/useAndroidBack";
import { buildCamera, getVisibleCentre, NEIGHBOURHOOD_ZOOM } from "../../camera/camera";
import { useBaseMap } from "../../hooks/useBaseMap";
import { useMapCamera } from "../../hooks/useMapCamera";
import { useMapLayout } from "../../hooks/useMapLayout";
import { useNearbySearch } from "../../hooks/useNearbySearch";
import { useSpotIndex } from "../../hooks/useSpotIndex";
import { listMapMarkers } from "../../markers/list-map-markers";
import { MapOverlay } from "../map-overlay/MapOverlay";
import { MapToolbar } from "../map-toolbar/MapToolbar";
import { NearbySheet } from "../nearby-sheet/NearbySheet";
import { type MapSelection, SelectionSheet } from "../selection-sheet/SelectionSheet";

// Framing every result would shrink a dense city centre until its pins overlap.
const FRAMED_PLACE_COUNT = 6;
const MAX_EXPANSION_ZOOM = 18;
// A camera that stopped a fraction short of the expansion zoom would leave the cluster whole.
const EXPANSION_ZOOM_MARGIN = 0.3;

type SpotMapProps = {
  spots: SpotSummary[];
  isNearbyRequested: boolean;
  viewport: MapViewport | null;
  onViewportChange: (viewport: MapViewport) => void;
  onShowList: () => void;
};

export const SpotMap = ({
  spots,
  isNearbyRequested,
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
  const [selection, setSelection] = useState<MapSelection | null>(null);
  // Outlives the place's sheet, so its pin and its row stay marked.
  const [selectedPlaceId, setSelectedPlaceId] = useState<string | null>(null);
  const [hasPanned, setHasPanned] = useState(false);

  const isNearbyOpen = isNearbyRequested && status !== "denied";
  const { zoom } = viewport ?? initialCamera;
  const padding = isNearbyOpen ? layout.nearbyPadding : undefined;
  const visibleCentre = viewport
    ? getVisibleCentre(viewport, layout.mapHeight, selection ? layout.detailPadding : padding)
    : initialCamera.centre;

  const nearby = useNearbySearch({
    isEnabled: isNearbyOpen,
    spots,
    onResults: (centre, places) => {
      setHasPanned(false);
      if (selection !== null) {
        return;
      }
      if (places.length === 0) {
        moveCamera(centre, NEIGHBOURHOOD_ZOOM, padding);
      } else {
        fitBounds(
          calculateBounds(centre, places.slice(0, FRAMED_PLACE_COUNT)),
          layout.nearbyPadding,
        );
      }
    },
  });

  const clearSelection = (): void => setSelection(null);
  useAndroidBack(clearSelection, isFocused && selection !== null);

  const selectPlace = (place: Place): void => {
    setSelection({ type: "place", place });
    setSelectedPlaceId(place.id);
    moveCamera(place, Math.max(zoom, NEIGHBOURHOOD_ZOOM), layout.detailPadding);
  };

  const selectCluster = ({ clusterId, coordinates, leadSpot }: SpotCluster): void => {
    if (clusterId === null) {
      setSelection({ type: "spot", spotId: leadSpot.id, isJustSaved: false });
      moveCamera(coordinates, zoom, layout.detailPadding);
      return;
    }
    const expansionZoom = spotIndex.getExpansionZoom(clusterId);
    if (expansionZoom > MAX_EXPANSION_ZOOM) {
      setSelection({ type: "cluster", spots: spotIndex.listClusterSpots(clusterId) });
    } else {
      clearSelection();
      moveCamera(coordinates, expansionZoom + EXPANSION_ZOOM_MARGIN, padding);
    }
  };

  const searchAround = (areaCentre: Coordinates | null): void => {
    clearSelection();
    setHasPanned(false);
    nearby.setAreaCentre(areaCentre);
  };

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
          selectedSpotId: selection?.type === "spot" ? selection.spotId : null,
          selectedPlaceId,
          onPressCluster: selectCluster,
          onPressPlace: selectPlace,
        })}
        onViewportChange={(nextViewport, isUserGesture) => {
          onViewportChange(nextViewport);
          if (isUserGesture) {
            stopFollowing();
            setHasPanned(true);
          }
        }}
        onPress={clearSelection}
      />
      <MapOverlay
        baseMap={baseMap}
        sheetPosition={isNearbyOpen || selection ? sheetPosition : null}
        hasSelection={selection !== null}
        onSearchArea={isNearbyOpen && hasPanned ? () => searchAround(visibleCentre) : null}
      >
        <MapToolbar
          isNearbyOpen={isNearbyOpen}
          hasNearbyFailed={nearby.failure === "network" || nearby.failure === "server"}
          onShowList={onShowList}
          onToggleNearby={() => {
            searchAround(null);
            router.setParams({ nearby: isNearbyOpen ? "0" : "1" });
          }}
          onAddSpot={() => addSpot(buildCamera(visibleCentre, zoom))}
          onLocate={(currentPosition) => {
            searchAround(null);
            moveCamera(currentPosition, Math.max(zoom, NEIGHBOURHOOD_ZOOM), padding);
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
