import type { ReactElement } from "react";
import { GoalsScreen } from "@/pages/goals/screens/GoalsScreen";

export default function GoalsRoute(): ReactElement {
  return <GoalsScreen />;
}
