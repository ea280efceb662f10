import type { ReactElement } from "react";
import { ChoosePhotosScreen } from "@/pages/portfolio/screens/ChoosePhotosScreen";

export default function ChoosePhotosRoute(): ReactElement {
  return <ChoosePhotosScreen />;
}
