import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { NewPasswordScreen } from "@/pages/auth/screens/NewPasswordScreen";

export default function NewPasswordRoute(): ReactElement {
  const { email = "", purpose } = useLocalSearchParams<{ email?: string; purpose?: string }>();
  return (
    <NewPasswordScreen initialEmail={email} purpose={purpose === "signUp" ? "signUp" : "reset"} />
  );
}
