import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useAuthState } from "@/lib/auth/AuthStateProvider";
import { FONT_ASSETS } from "@/theme/typography.constant";
import { FailureScreen } from "../../screens/FailureScreen";

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored account have loaded. */
export const LaunchGate = ({ children }: { children: ReactNode }): ReactNode => {
  const { t } = useTranslation();
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const { restoreStatus, restoreAccount } = useAuthState();
  const isReady = (hasFonts || fontError !== null) && restoreStatus !== "pending";

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  if (restoreStatus === "failed") {
    return <FailureScreen message={t("common.errors.readFailed")} onRetry={restoreAccount} />;
  }
  return children;
};
