import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CompareVisitsScreen } from "@/pages/map/screens/CompareVisitsScreen";

export default function CompareVisitsRoute(): ReactElement {
  const { spotId } = useLocalSearchParams<{ spotId: string }>();
  return <CompareVisitsScreen spotId={spotId} />;
}
