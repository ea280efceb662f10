import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EditSessionScreen } from "@/pages/sessions/screens/EditSessionScreen";

export default function EditSessionRoute(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();

  return <EditSessionScreen sessionId={sessionId} />;
}
