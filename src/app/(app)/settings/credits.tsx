import type { ReactElement } from "react";
import { CreditsScreen } from "@/pages/profile/screens/CreditsScreen";

export default function CreditsRoute(): ReactElement {
  return <CreditsScreen />;
}
