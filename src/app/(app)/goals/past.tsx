import type { ReactElement } from "react";
import { PastGoalsScreen } from "@/pages/goals/screens/PastGoalsScreen";

export default function PastGoalsRoute(): ReactElement {
  return <PastGoalsScreen />;
}
