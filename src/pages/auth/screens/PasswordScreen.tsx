import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { useAuthState } from "@/lib/auth/AuthStateProvider";
import { getAuthErrorMessage } from "@/lib/auth/auth-error-message";
import { useAuthApi } from "@/lib/auth/useAuthApi";
import { currentPasswordSchema, emailSchema } from "@/lib/forms/field-schemas";
import { OfflineBanner } from "@/shared/components/offline-banner/OfflineBanner";
import { PasswordField } from "@/shared/components/password-field/PasswordField";
import { Button } from "@/shared/ui/button/Button";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Text } from "@/shared/ui/text/Text";
import { EmailField } from "../components/email-field/EmailField";
import type { NewPasswordPurpose } from "./NewPasswordScreen";

const formSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const PasswordScreen = ({ initialEmail }: { initialEmail: string }): ReactElement => {
  const { t } = useTranslation();
  const authApi = useAuthApi();
  const { signIn } = useAuthState();
  const { control, handleSubmit, getValues, setError, setFocus, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail, password: "" },
  });

  const submitPassword = handleSubmit(async (values) => {
    try {
      await signIn(await authApi.verifyPassword(values));
    } catch (error) {
      setError("password", { message: getAuthErrorMessage(error, "password") });
    }
  });

  const openNewPassword = (purpose: NewPasswordPurpose): void =>
    router.navigate({ pathname: "/new-password", params: { purpose, email: getValues("email") } });

  return (
    <Screen>
      <ScreenHeader />
      <ScreenScroll>
        <Text role="heading" variant="title">
          {t("auth.password.title")}
        </Text>
        <OfflineBanner message={t("auth.offlineMessage")} />
        <EmailField
          control={control}
          name="email"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus("password")}
        />
        <PasswordField
          control={control}
          name="password"
          label={t("auth.password.label")}
          autoComplete="current-password"
          onSubmitEditing={() => submitPassword()}
        />
        <Button
          label={t("auth.password.submit")}
          isLoading={formState.isSubmitting}
          onPress={submitPassword}
        />
        <View>
          <LinkButton
            label={t("auth.password.forgotten")}
            onPress={() => openNewPassword("reset")}
          />
          <LinkButton label={t("auth.password.signUp")} onPress={() => openNewPassword("signUp")} />
        </View>
      </ScreenScroll>
    </Screen>
  );
};
