import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PdfScreen } from "@/pages/portfolio/screens/PdfScreen";

export default function PdfRoute(): ReactElement {
  const { collectionId = null } = useLocalSearchParams<{ collectionId?: string }>();
  return <PdfScreen collectionId={collectionId} />;
}
