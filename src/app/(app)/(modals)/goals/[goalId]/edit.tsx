import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { GoalEditorScreen } from "@/pages/goals/screens/GoalEditorScreen";

export default function EditGoalRoute(): ReactElement {
  const { goalId } = useLocalSearchParams<{ goalId: string }>();
  return <GoalEditorScreen goalId={goalId} />;
}
