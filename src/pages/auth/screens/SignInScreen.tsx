import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { useAuthState } from "@/lib/auth/AuthStateProvider";
import { getAuthErrorMessage } from "@/lib/auth/auth-error-message";
import { useAuthApi } from "@/lib/auth/useAuthApi";
import { emailSchema } from "@/lib/forms/field-schemas";
import { OfflineBanner } from "@/shared/components/offline-banner/OfflineBanner";
import { Banner } from "@/shared/ui/banner/Banner";
import { Button } from "@/shared/ui/button/Button";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";
import { ArtCollage } from "../components/art-collage/ArtCollage";
import { EmailField } from "../components/email-field/EmailField";
import { Wordmark } from "../components/wordmark/Wordmark";

const formSchema = z.object({ email: emailSchema });

export const SignInScreen = (): ReactElement => {
  const { t } = useTranslation();
  const authApi = useAuthApi();
  const { signOutNotice: notice } = useAuthState();
  const { control, handleSubmit, getValues, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: notice?.reason === "tokenRejected" ? notice.email : "" },
  });

  const sendCode = handleSubmit(async ({ email }) => {
    try {
      await authApi.requestCode(email);
      router.navigate({ pathname: "/code", params: { email } });
    } catch (error) {
      setError("email", { message: getAuthErrorMessage(error) });
    }
  });

  return (
    <Screen>
      <ScreenScroll>
        <ArtCollage />
        <Wordmark />
        <Text role="heading" variant="title" style={styles.tagline}>
          {t("auth.tagline")}
        </Text>
        {notice && (
          <Banner
            icon={Info}
            tone="accent"
            title={t(`auth.notices.${notice.reason}.title`)}
            message={t(`auth.notices.${notice.reason}.message`)}
          />
        )}
        <OfflineBanner message={t("auth.offlineMessage")} />
        <EmailField
          control={control}
          name="email"
          enterKeyHint="send"
          onSubmitEditing={() => sendCode()}
        />
        <View style={styles.actions}>
          <Button
            label={t("auth.sendCode")}
            isLoading={formState.isSubmitting}
            onPress={sendCode}
          />
          <LinkButton
            label={t("auth.usePassword")}
            onPress={() =>
              router.navigate({ pathname: "/password", params: { email: getValues("email") } })
            }
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t("auth.signUpHint")}
          </Text>
        </View>
      </ScreenScroll>
    </Screen>
  );
};

const styles = StyleSheet.create({
  tagline: { fontSize: 36, lineHeight: 38 },
  actions: { gap: SPACING.xs },
});
