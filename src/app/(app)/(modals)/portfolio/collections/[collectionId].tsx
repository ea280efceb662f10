import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CollectionPiecesScreen } from "@/pages/portfolio/screens/CollectionPiecesScreen";

export default function CollectionPiecesRoute(): ReactElement {
  const { collectionId } = useLocalSearchParams<{ collectionId: string }>();
  return <CollectionPiecesScreen collectionId={collectionId} />;
}
