import { zodResolver } from "@hookform/resolvers/zod";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { MEDIA } from "@/domain/records/medium";
import { useAccount } from "@/lib/account/AccountContext";
import { displayNameSchema } from "@/lib/forms/field-schemas";
import { useProfile } from "@/lib/settings/user-settings";
import { useUpdateProfileMutation } from "@/lib/settings/useUpdateProfileMutation";
import { MediaPicker } from "@/shared/components/media-picker/MediaPicker";
import { useDiscardGuard } from "@/shared/hooks/useDiscardGuard";
import { Banner } from "@/shared/ui/banner/Banner";
import { Button } from "@/shared/ui/button/Button";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Section } from "@/shared/ui/section/Section";

const formSchema = z.object({ displayName: displayNameSchema, media: z.array(z.enum(MEDIA)) });

export const EditProfileScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { displayName, media } = useProfile();
  const profileMutation = useUpdateProfileMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName, media },
  });
  const { field: mediaField } = useController({ control, name: "media" });
  const { leaveScreen } = useDiscardGuard(formState.isDirty);

  const saveProfile = handleSubmit((values) =>
    profileMutation.mutate(values, { onSuccess: leaveScreen }),
  );

  return (
    <Screen>
      <ScreenHeader title={t("profile.edit.title")} />
      <ScreenScroll>
        <FormTextField
          control={control}
          name="displayName"
          label={t("onboarding.name.label")}
          autoCapitalize="words"
          autoComplete="given-name"
        />
        <Banner
          icon={Mail}
          tone="accent"
          title={user.email}
          message={t("profile.edit.emailHint")}
        />
        <Section title={t("profile.edit.media")}>
          <MediaPicker selectedMedia={mediaField.value} onChange={mediaField.onChange} />
        </Section>
      </ScreenScroll>
      <ScreenFooter>
        <Button
          label={t("common.save")}
          isLoading={profileMutation.isPending}
          onPress={saveProfile}
        />
      </ScreenFooter>
    </Screen>
  );
};
