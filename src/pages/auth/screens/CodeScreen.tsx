import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAuthState } from "@/lib/auth/AuthStateProvider";
import { useAuthApi } from "@/lib/auth/useAuthApi";
import { CodeForm } from "@/shared/components/code-form/CodeForm";
import { OfflineBanner } from "@/shared/components/offline-banner/OfflineBanner";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";

type CodeScreenProps = { email: string; newPassword?: string; onExit?: () => void };

export const CodeScreen = ({ email, newPassword, onExit }: CodeScreenProps): ReactElement => {
  const { t } = useTranslation();
  const authApi = useAuthApi();
  const { signIn } = useAuthState();

  const signInWithCode = async (code: string): Promise<void> =>
    signIn(await authApi.verifyCode({ email, code, password: newPassword }));

  return (
    <Screen>
      <ScreenHeader onExit={onExit} />
      <ScreenScroll>
        <OfflineBanner message={t("auth.offlineMessage")} />
        <CodeForm email={email} onSubmitCode={signInWithCode} />
      </ScreenScroll>
    </Screen>
  );
};
