import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PasswordScreen } from "@/pages/auth/screens/PasswordScreen";

export default function PasswordRoute(): ReactElement {
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  return <PasswordScreen initialEmail={email} />;
}
