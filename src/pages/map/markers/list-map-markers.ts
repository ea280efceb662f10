import difference from "lodash/difference";
import sortBy from "lodash/sortBy";
import { selectSpacedPoints } from "@/domain/geo/point-spacing";
import type { SpotCluster } from "@/domain/spots/spot-clusters";
import type { Place } from "@/lib/api/generated/types.gen";
import type { Position } from "@/lib/services/location.types";
import type { MapMarker } from "@/lib/services/map-view.types";
import { buildClusterMarker, buildPlaceMarker, buildPositionMarker } from "./build-markers";

// A place closer than this to a nearer one shrinks to a dot until the map is zoomed in.
const PLACE_PIN_SPACING_PT = 34;

type MapContent = {
  position: Position | null;
  clusters: SpotCluster[];
  places: Place[];
  zoom: number;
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
  zoom,
  selectedSpotId,
  selectedPlaceId,
  onPressCluster,
  onPressPlace,
}: MapContent): MapMarker[] => {
  const spacedPlaces = selectSpacedPoints(places, zoom, PLACE_PIN_SPACING_PT);
  const placeMarkers = [...difference(places, spacedPlaces), ...spacedPlaces].map((place) => {
    const isSelected = place.id === selectedPlaceId;
    const unselectedSize = spacedPlaces.includes(place) ? "regular" : "dot";
    return {
      ...buildPlaceMarker(place, isSelected ? "selected" : unselectedSize),
      onPress: () => onPressPlace(place),
      isSelected,
    };
  });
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
