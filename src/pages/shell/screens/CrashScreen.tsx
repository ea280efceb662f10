import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { i18n } from "@/lib/i18n/i18n";
import { RootProviders } from "../components/root-providers/RootProviders";
import { FailureScreen } from "./FailureScreen";

export const CrashScreen = ({ retry }: ErrorBoundaryProps): ReactElement => (
  <RootProviders>
    <FailureScreen message={i18n.t("common.errors.crashed")} onRetry={retry} />
  </RootProviders>
);
