import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { SessionDetailScreen } from "@/pages/sessions/screens/SessionDetailScreen";

export default function SessionRoute(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();

  return <SessionDetailScreen sessionId={sessionId} />;
}
