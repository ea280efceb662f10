import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { MEDIA } from "@/domain/records/medium";
import { normalizeTheme } from "@/domain/sessions/themes";
import { SessionListScreen } from "@/pages/sessions/screens/SessionListScreen";

export default function SessionListRoute(): ReactElement {
  const { medium, spotId, theme } = useLocalSearchParams<{
    medium?: string;
    spotId?: string;
    theme?: string;
  }>();

  return (
    <SessionListScreen
      initialFilter={{
        searchText: "",
        medium: MEDIA.find((name) => name === medium) ?? null,
        spotId: spotId || null,
        theme: theme ? normalizeTheme(theme) : null,
      }}
    />
  );
}
