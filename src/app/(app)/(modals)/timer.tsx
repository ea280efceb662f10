import type { ReactElement } from "react";
import { TimerScreen } from "@/pages/sessions/screens/TimerScreen";

export default function TimerRoute(): ReactElement {
  return <TimerScreen />;
}
