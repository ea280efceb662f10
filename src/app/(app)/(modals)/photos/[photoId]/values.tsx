import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ValuesScreen } from "@/pages/photos/screens/ValuesScreen";

export default function ValuesRoute(): ReactElement {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return <ValuesScreen photoId={photoId} />;
}
