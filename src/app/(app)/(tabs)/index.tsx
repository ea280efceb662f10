import type { ReactElement } from "react";
import { HomeScreen } from "@/pages/home/screens/HomeScreen";

export default function HomeRoute(): ReactElement {
  return <HomeScreen />;
}
