import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useAccount } from "@/lib/account/AccountContext";
import { useAuthState } from "@/lib/auth/AuthStateProvider";
import { getAuthErrorMessage } from "@/lib/auth/auth-error-message";
import { useAuthApi } from "@/lib/auth/useAuthApi";
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from "@/lib/forms/field-schemas";
import { CodeForm } from "@/shared/components/code-form/CodeForm";
import { OfflineBanner } from "@/shared/components/offline-banner/OfflineBanner";
import { PasswordField } from "@/shared/components/password-field/PasswordField";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { Button } from "@/shared/ui/button/Button";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Text } from "@/shared/ui/text/Text";
import { showToast } from "@/shared/ui/toast-host/toast-store";

const formSchema = z.object({ newPassword: newPasswordSchema });

export const ChangePasswordScreen = (): ReactElement => {
  const { t } = useTranslation();
  const authApi = useAuthApi();
  const { email } = useAccount().user;
  const { changePassword } = useAuthState();
  const [submittedPassword, setSubmittedPassword] = useState<string | null>(null);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { newPassword: "" },
  });

  const sendCode = handleSubmit(async ({ newPassword }) => {
    try {
      await authApi.requestCode(email);
      setSubmittedPassword(newPassword);
    } catch (error) {
      setError("newPassword", { message: getAuthErrorMessage(error) });
    }
  });

  const completeChange = async (password: string, code: string): Promise<void> => {
    await changePassword(password, code);
    showToast({ message: t("profile.password.saved") });
    navigateBack();
  };

  return (
    <Screen>
      <ScreenHeader title={t("profile.password.title")} />
      <ScreenScroll>
        <OfflineBanner message={t("profile.password.offlineMessage")} />
        {submittedPassword === null ? (
          <>
            <Text color="textSecondary">{t("profile.password.message", { email })}</Text>
            <PasswordField
              control={control}
              name="newPassword"
              label={t("auth.newPassword.label")}
              placeholder={t("auth.newPassword.placeholder", { minLength: MIN_PASSWORD_LENGTH })}
              autoComplete="new-password"
              onSubmitEditing={() => sendCode()}
            />
            <Button
              label={t("auth.sendCode")}
              isLoading={formState.isSubmitting}
              onPress={sendCode}
            />
          </>
        ) : (
          <CodeForm
            email={email}
            onSubmitCode={(code) => completeChange(submittedPassword, code)}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
};
