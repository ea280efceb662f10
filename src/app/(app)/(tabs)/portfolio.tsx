import type { ReactElement } from "react";
import { PortfolioScreen } from "@/pages/portfolio/screens/PortfolioScreen";

export default function PortfolioRoute(): ReactElement {
  return <PortfolioScreen />;
}
