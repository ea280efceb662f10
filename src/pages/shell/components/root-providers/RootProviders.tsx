import type { ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { i18n } from "@/lib/i18n/i18n";

export const RootProviders = ({ children }: { children: ReactNode }): ReactElement => (
  <GestureHandlerRootView>
    <KeyboardProvider>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </KeyboardProvider>
  </GestureHandlerRootView>
);
