import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PieceDetailsScreen } from "@/pages/portfolio/screens/PieceDetailsScreen";

export default function PieceDetailsRoute(): ReactElement {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return <PieceDetailsScreen photoId={photoId} />;
}
