import type { ReactElement } from "react";
import { StatementScreen } from "@/pages/portfolio/screens/StatementScreen";

export default function StatementRoute(): ReactElement {
  return <StatementScreen />;
}
