import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { OnboardingScreen } from "@/pages/onboarding/screens/OnboardingScreen";
import { AccountProviders } from "@/pages/shell/components/account-providers/AccountProviders";
import { BackgroundTasks } from "@/pages/shell/components/background-tasks/BackgroundTasks";
import { ProfileGate } from "@/pages/shell/components/profile-gate/ProfileGate";

export const unstable_settings = { anchor: "(tabs)" };

export default function AppLayout(): ReactElement {
  return (
    <AccountProviders>
      <ProfileGate onboarding={<OnboardingScreen />}>
        <BackgroundTasks />
        <Stack
          // Routes in (modals) stay cards: a native modal would cover sheets, dialogs and toasts.
          screenOptions={({ route }) => {
            const isModal = route.name.startsWith("(modals)");
            return {
              headerShown: false,
              animation: isModal ? "slide_from_bottom" : "default",
              gestureEnabled: !isModal,
            };
          }}
        />
      </ProfileGate>
    </AccountProviders>
  );
}
