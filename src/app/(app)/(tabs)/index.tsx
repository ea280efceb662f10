import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { HomeScreen } from "@/pages/home/screens/HomeScreen";

export default function HomeRoute(): ReactElement {
  const { savedSessionId } = useLocalSearchParams<{ savedSessionId?: string }>();

  return <HomeScreen savedSessionId={savedSessionId} />;
}
