import type { ReactElement } from "react";
import { DeleteAccountScreen } from "@/pages/profile/screens/DeleteAccountScreen";

export default function DeleteAccountRoute(): ReactElement {
  return <DeleteAccountScreen />;
}
