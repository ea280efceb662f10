import type { ReactElement } from "react";
import { ProfileScreen } from "@/pages/profile/screens/ProfileScreen";

export default function ProfileRoute(): ReactElement {
  return <ProfileScreen />;
}
