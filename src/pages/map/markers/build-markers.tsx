import type { SpotCluster } from "@/domain/spots/spot-clusters";
import { isApproximateAccuracy } from "@/domain/spots/spot-proximity";
import type { SpotSummary } from "@/domain/spots/spot-summary";
import type { Place } from "@/lib/api/generated/types.gen";
import { i18n } from "@/lib/i18n/i18n";
import type { Position } from "@/lib/services/location.types";
import type { MapMarker } from "@/lib/services/map-view.types";
import { ClusterPin } from "../components/cluster-pin/ClusterPin";
import { PlacePin, type PlacePinSize } from "../components/place-pin/PlacePin";
import { PositionDot } from "../components/position-dot/PositionDot";
import { SpotPin } from "../components/spot-pin/SpotPin";

export const buildPositionMarker = (position: Position): MapMarker => {
  const precision = isApproximateAccuracy(position.accuracyMeters) ? "approximate" : "precise";
  return {
    id: "position",
    coordinates: position,
    anchor: "center",
    accessibilityLabel: i18n.t(`map.markers.${precision}`),
    content: <PositionDot precision={precision} />,
  };
};

const buildSpotMarker = (spot: SpotSummary, isSelected: boolean): MapMarker => ({
  id: `spot:${spot.id}`,
  coordinates: spot,
  anchor: "bottom",
  accessibilityLabel: i18n.t("map.markers.spot", {
    name: spot.name,
    visits: i18n.t("spots.visitCount", { count: spot.visitCount }),
  }),
  content: <SpotPin spot={spot} isSelected={isSelected} />,
});

export const buildClusterMarker = (
  { coordinates, leadSpot, spotCount }: SpotCluster,
  isSelected: boolean,
): MapMarker => {
  if (spotCount === 1) {
    return buildSpotMarker(leadSpot, isSelected);
  }
  return {
    id: `cluster:${leadSpot.id}`,
    coordinates,
    anchor: "center",
    accessibilityLabel: i18n.t("map.markers.cluster", { spotCount }),
    content: <ClusterPin leadSpot={leadSpot} spotCount={spotCount} />,
  };
};

export const buildPlaceMarker = (place: Place, size: PlacePinSize): MapMarker => ({
  id: `place:${place.id}`,
  coordinates: place,
  anchor: "center",
  accessibilityLabel: i18n.t("map.markers.place", {
    name: place.name,
    type: i18n.t(`spots.types.${place.type}`),
  }),
  content: <PlacePin placeType={place.type} size={size} />,
});
