import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { getAuthErrorMessage } from "@/lib/auth/auth-error-message";
import { useAuthApi } from "@/lib/auth/useAuthApi";
import { emailSchema, MIN_PASSWORD_LENGTH, newPasswordSchema } from "@/lib/forms/field-schemas";
import { OfflineBanner } from "@/shared/components/offline-banner/OfflineBanner";
import { PasswordField } from "@/shared/components/password-field/PasswordField";
import { useAndroidBack } from "@/shared/hooks/useAndroidBack";
import { Button } from "@/shared/ui/button/Button";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Text } from "@/shared/ui/text/Text";
import { EmailField } from "../components/email-field/EmailField";
import { CodeScreen } from "./CodeScreen";

const formSchema = z.object({ email: emailSchema, newPassword: newPasswordSchema });

export type NewPasswordPurpose = "reset" | "signUp";

type NewPasswordScreenProps = { purpose: NewPasswordPurpose; initialEmail: string };

export const NewPasswordScreen = ({
  purpose,
  initialEmail,
}: NewPasswordScreenProps): ReactElement => {
  const { t } = useTranslation();
  const authApi = useAuthApi();
  const [submittedValues, setSubmittedValues] = useState<z.output<typeof formSchema> | null>(null);
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail, newPassword: "" },
  });

  const sendCode = handleSubmit(async (values) => {
    try {
      await authApi.requestCode(values.email);
      setSubmittedValues(values);
    } catch (error) {
      setError("email", { message: getAuthErrorMessage(error) });
    }
  });

  const closeCodeStep = (): void => setSubmittedValues(null);
  useAndroidBack(closeCodeStep, submittedValues !== null);

  // The code step is not a route of its own, which keeps the password out of the URL.
  if (submittedValues !== null) {
    return <CodeScreen {...submittedValues} onExit={closeCodeStep} />;
  }
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScroll>
        <Text role="heading" variant="title">
          {t(`auth.newPassword.titles.${purpose}`)}
        </Text>
        <Text color="textSecondary">{t("auth.newPassword.message")}</Text>
        <OfflineBanner message={t("auth.offlineMessage")} />
        <EmailField
          control={control}
          name="email"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus("newPassword")}
        />
        <PasswordField
          control={control}
          name="newPassword"
          label={t("auth.newPassword.label")}
          placeholder={t("auth.newPassword.placeholder", { minLength: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          onSubmitEditing={() => sendCode()}
        />
        <Button label={t("auth.sendCode")} isLoading={formState.isSubmitting} onPress={sendCode} />
      </ScreenScroll>
    </Screen>
  );
};
