import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { MapScreen } from "@/pages/map/screens/MapScreen";

export default function MapRoute(): ReactElement {
  const { nearby } = useLocalSearchParams<{ nearby?: string }>();
  return <MapScreen isNearbyRequested={nearby === "1"} />;
}
