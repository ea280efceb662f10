import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { MapScreen } from "@/pages/map/screens/MapScreen";

export default function MapRoute(): ReactElement {
  const { nearby, spotId } = useLocalSearchParams<{ nearby?: string; spotId?: string }>();
  return <MapScreen isNearbyRequested={nearby === "1"} linkedSpotId={spotId} />;
}
