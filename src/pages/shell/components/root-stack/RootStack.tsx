import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { useAuthState } from "@/lib/auth/AuthStateProvider";
import { NavigationTheme } from "../navigation-theme/NavigationTheme";

export const RootStack = (): ReactElement => {
  const isSignedIn = useAuthState().account !== null;
  return (
    <NavigationTheme>
      <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </NavigationTheme>
  );
};
