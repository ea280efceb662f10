import type { ReactElement } from "react";
import { InsightsScreen } from "@/pages/insights/screens/InsightsScreen";

export default function InsightsRoute(): ReactElement {
  return <InsightsScreen />;
}
