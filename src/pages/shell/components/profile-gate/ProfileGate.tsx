import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { UserSettingsContext, useUserSettingsQuery } from "@/lib/settings/user-settings";
import { OverlayProvider } from "@/shared/ui/overlay-provider/OverlayProvider";
import { ToastHost } from "@/shared/ui/toast-host/ToastHost";
import { ColorSchemeContext } from "@/theme/ColorSchemeContext";
import { useAppTheme } from "@/theme/hooks/useAppTheme";
import { FailureScreen } from "../../screens/FailureScreen";
import { NavigationTheme } from "../navigation-theme/NavigationTheme";

type ProfileGateProps = { onboarding: ReactNode; children: ReactNode };

/** Renders `onboarding` until the account has a profile, and `children` from then on. */
export const ProfileGate = ({ onboarding, children }: ProfileGateProps): ReactNode => {
  const { t } = useTranslation();
  const systemScheme = useAppTheme().colorScheme;
  const { data: userSettings, isError, refetch } = useUserSettingsQuery();

  if (userSettings === undefined) {
    return isError && <FailureScreen message={t("common.errors.readFailed")} onRetry={refetch} />;
  }
  return (
    <ColorSchemeContext value={userSettings?.preferredColorScheme ?? systemScheme}>
      <UserSettingsContext value={userSettings}>
        <NavigationTheme>
          <OverlayProvider>{userSettings === null ? onboarding : children}</OverlayProvider>
        </NavigationTheme>
        <ToastHost />
      </UserSettingsContext>
    </ColorSchemeContext>
  );
};
