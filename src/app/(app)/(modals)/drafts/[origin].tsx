import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { DraftScreen } from "@/pages/sessions/screens/DraftScreen";

export default function DraftRoute(): ReactElement {
  const { origin } = useLocalSearchParams<{ origin: string }>();

  return origin === "timer" || origin === "past" ? (
    <DraftScreen origin={origin} />
  ) : (
    <Redirect href="/" />
  );
}
