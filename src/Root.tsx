import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";
import { ServicesContext } from "@/lib/services/ServicesContext";
import type { Services } from "@/lib/services/services.types";
import { SystemColorSchemeProvider } from "@/theme/SystemColorSchemeProvider";

const routeContext = require.context("./app");

export const Root = ({ services }: { services: Services }): ReactElement => (
  <ServicesContext value={services}>
    <SystemColorSchemeProvider>
      <ExpoRoot context={routeContext} />
    </SystemColorSchemeProvider>
  </ServicesContext>
);
