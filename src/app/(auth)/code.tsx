import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CodeScreen } from "@/pages/auth/screens/CodeScreen";

export default function CodeRoute(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email === undefined ? <Redirect href="/sign-in" /> : <CodeScreen email={email} />;
}
