import type { ReactElement } from "react";
import { AuthStateProvider } from "@/lib/auth/AuthStateProvider";
import { LaunchGate } from "@/pages/shell/components/launch-gate/LaunchGate";
import { RootProviders } from "@/pages/shell/components/root-providers/RootProviders";
import { RootStack } from "@/pages/shell/components/root-stack/RootStack";
import { CrashScreen } from "@/pages/shell/screens/CrashScreen";

export const ErrorBoundary = CrashScreen;

export default function RootLayout(): ReactElement {
  return (
    <RootProviders>
      <AuthStateProvider>
        <LaunchGate>
          <RootStack />
        </LaunchGate>
      </AuthStateProvider>
    </RootProviders>
  );
}
