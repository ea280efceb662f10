import type { ReactElement } from "react";
import { GoalEditorScreen } from "@/pages/goals/screens/GoalEditorScreen";

export default function NewGoalRoute(): ReactElement {
  return <GoalEditorScreen />;
}
