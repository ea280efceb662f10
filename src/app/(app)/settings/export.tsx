import type { ReactElement } from "react";
import { ExportScreen } from "@/pages/profile/screens/ExportScreen";

export default function ExportRoute(): ReactElement {
  return <ExportScreen />;
}
