import type { ReactElement } from "react";
import { ChangePasswordScreen } from "@/pages/profile/screens/ChangePasswordScreen";

export default function ChangePasswordRoute(): ReactElement {
  return <ChangePasswordScreen />;
}
