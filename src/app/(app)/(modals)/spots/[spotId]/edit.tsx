import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EditSpotScreen } from "@/pages/map/screens/EditSpotScreen";

export default function EditSpotRoute(): ReactElement {
  const { spotId } = useLocalSearchParams<{ spotId: string }>();
  return <EditSpotScreen spotId={spotId} />;
}
