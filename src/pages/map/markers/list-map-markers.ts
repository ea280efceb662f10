import sortBy from "lodash/sortBy";
import type { SpotCluster } from "@/domain/spots/spot-clusters";
import type { Place } from "@/lib/api/generated/types.gen";
import type { Position } from "@/lib/services/location.types";
import type { MapMarker } from "@/lib/services/map-view.types";
import { buildClusterMarker, buildPlaceMarker, buildPositionMarker } from "./build-markers";

type MapContent = {
  position: Position | null;
  clusters: SpotCluster[];
  places: Place[];
  selectedSpotId: string | null;
  selectedPlaceId: string | null;
  onPressCluster: (cluster: SpotCluster) => void;
  onPressPlace: (place: Place) => void;
};

/** Returns the markers in drawing order, with the selected ones on top. */
export const listMapMarkers = ({
  position,
  clusters,
  places,
  selectedSpotId,
  selectedPlaceId,
  onPressCluster,
  onPressPlace,
}: MapContent): MapMarker[] => {
  const placeMarkers = places.map((place) => ({
    ...buildPlaceMarker(place, place.id === selectedPlaceId),
    onPress: () => onPressPlace(place),
    isSelected: place.id === selectedPlaceId,
  }));
  const spotMarkers = clusters.map((cluster) => {
    const isSelected = cluster.leadSpot.id === selectedSpotId;
    return {
      ...buildClusterMarker(cluster, isSelected),
      onPress: () => onPressCluster(cluster),
      isSelected,
    };
  });
  return [
    ...(position ? [buildPositionMarker(position)] : []),
    ...sortBy([...placeMarkers, ...spotMarkers], "isSelected"),
  ];
};
