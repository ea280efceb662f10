import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { SpotDetailScreen } from "@/pages/map/screens/SpotDetailScreen";

export default function SpotRoute(): ReactElement {
  const { spotId } = useLocalSearchParams<{ spotId: string }>();
  return <SpotDetailScreen spotId={spotId} />;
}
