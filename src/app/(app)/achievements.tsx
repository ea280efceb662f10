import type { ReactElement } from "react";
import { AchievementsScreen } from "@/pages/achievements/screens/AchievementsScreen";

export default function AchievementsRoute(): ReactElement {
  return <AchievementsScreen />;
}
