import type { ReactElement } from "react";
import { EditProfileScreen } from "@/pages/profile/screens/EditProfileScreen";

export default function EditProfileRoute(): ReactElement {
  return <EditProfileScreen />;
}
