import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CropScreen } from "@/pages/photos/screens/CropScreen";

export default function CropRoute(): ReactElement {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return <CropScreen photoId={photoId} />;
}
