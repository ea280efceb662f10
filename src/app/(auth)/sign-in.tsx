import type { ReactElement } from "react";
import { SignInScreen } from "@/pages/auth/screens/SignInScreen";

export default function SignInRoute(): ReactElement {
  return <SignInScreen />;
}
