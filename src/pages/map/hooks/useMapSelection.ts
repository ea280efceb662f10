import { router, useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import type { SpotCluster, SpotIndex } from "@/domain/spots/spot-clusters";
import { useAccount } from "@/lib/account/AccountContext";
import type { Place } from "@/lib/api/generated/types.gen";
import { findSpot } from "@/lib/database/repositories/spot-repository";
import type { MapPadding } from "@/lib/services/map-view.types";
import { useAndroidBack } from "@/shared/hooks/useAndroidBack";
import { NEIGHBORHOOD_ZOOM, STREET_ZOOM } from "../camera/camera";
import type { MapSelection } from "../components/selection-sheet/SelectionSheet";
import type { MapCameraControl } from "./useMapCamera";
import type { MapLayout } from "./useMapLayout";

const MAX_EXPANSION_ZOOM = 18;
// A camera that stopped a fraction short of the expansion zoom would leave the cluster whole.
const EXPANSION_ZOOM_MARGIN = 0.3;

type MapSelectionOptions = Pick<MapCameraControl, "moveCamera"> & {
  spotIndex: SpotIndex;
  zoom: number;
  layout: MapLayout;
  linkedSpotId: string | undefined;
};

type MapSelectionControl = {
  selection: MapSelection | null;
  /** Outlives the place's sheet, so its pin and its row stay marked. */
  selectedPlaceId: string | null;
  setSelection: (selection: MapSelection | null) => void;
  selectPlace: (place: Place) => void;
  /** Selects a single spot, or zooms in on a cluster within `padding`. */
  selectCluster: (cluster: SpotCluster, padding: MapPadding | undefined) => void;
  /** Selects a spot that may be out of view or inside a cluster. */
  revealSpot: (spotId: string, options: { isJustSaved: boolean }) => Promise<void>;
};

/** Each selection moves its pin clear of the sheet that it opens. */
export const useMapSelection = ({
  spotIndex,
  zoom,
  layout: { placePadding, spotPadding },
  linkedSpotId,
  moveCamera,
}: MapSelectionOptions): MapSelectionControl => {
  const { store } = useAccount();
  const isFocused = useIsFocused();
  const [selection, setSelection] = useState<MapSelection | null>(null);
  const [selectedPlaceId, setSelectedPlaceId] = useState<string | null>(null);
  useAndroidBack(() => setSelection(null), isFocused && selection !== null);

  const revealSpot: MapSelectionControl["revealSpot"] = async (spotId, { isJustSaved }) => {
    const spot = await store.read((db) => findSpot(db, spotId));
    if (spot !== null) {
      setSelection({ type: "spot", spotId, isJustSaved });
      moveCamera(spot, STREET_ZOOM, spotPadding);
    }
  };

  const revealLinkedSpot = useEffectEvent(async (spotId: string): Promise<void> => {
    await revealSpot(spotId, { isJustSaved: false });
    // Clearing the param lets the same link work again.
    router.setParams({ spotId: undefined });
  });
  useEffect(() => {
    if (linkedSpotId !== undefined) {
      void revealLinkedSpot(linkedSpotId);
    }
  }, [linkedSpotId]);

  return {
    selection,
    selectedPlaceId: selection?.type === "spot" ? null : selectedPlaceId,
    setSelection,
    revealSpot,
    selectPlace: (place) => {
      setSelection({ type: "place", place });
      setSelectedPlaceId(place.id);
      moveCamera(place, Math.max(zoom, NEIGHBORHOOD_ZOOM), placePadding);
    },
    selectCluster: ({ clusterId, coordinates, leadSpot }, padding) => {
      if (clusterId === null) {
        setSelection({ type: "spot", spotId: leadSpot.id, isJustSaved: false });
        moveCamera(coordinates, zoom, spotPadding);
        return;
      }
      const expansionZoom = spotIndex.getExpansionZoom(clusterId);
      if (expansionZoom > MAX_EXPANSION_ZOOM) {
        setSelection({ type: "cluster", spots: spotIndex.listClusterSpots(clusterId) });
        moveCamera(coordinates, zoom, placePadding);
      } else {
        setSelection(null);
        moveCamera(coordinates, expansionZoom + EXPANSION_ZOOM_MARGIN, padding);
      }
    },
  };
};
