import type { ReactElement } from "react";
import { NotFoundScreen } from "@/pages/shell/screens/NotFoundScreen";

export default function NotFoundRoute(): ReactElement {
  return <NotFoundScreen />;
}
