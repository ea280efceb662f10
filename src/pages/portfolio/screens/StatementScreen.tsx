import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/lib/settings/user-settings";
import { useUpdateProfileMutation } from "@/lib/settings/useUpdateProfileMutation";
import { useDiscardGuard } from "@/shared/hooks/useDiscardGuard";
import { Button } from "@/shared/ui/button/Button";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Text } from "@/shared/ui/text/Text";
import { statementSchema } from "../form/statement-schema";

export const StatementScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { artistStatement } = useProfile();
  const profileMutation = useUpdateProfileMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(statementSchema),
    defaultValues: { artistStatement },
  });
  const { leaveScreen } = useDiscardGuard(formState.isDirty);

  const saveStatement = handleSubmit((values) =>
    profileMutation.mutate(values, { onSuccess: leaveScreen }),
  );

  return (
    <Screen>
      <ScreenHeader title={t("portfolio.statement.title")} exitType="close" />
      <ScreenScroll>
        <Text color="textSecondary">{t("portfolio.statement.hint")}</Text>
        <FormTextField
          control={control}
          name="artistStatement"
          label={t("portfolio.statement.title")}
          isLabelHidden
          placeholder={t("portfolio.statement.placeholder")}
          autoFocus
          multiline
        />
      </ScreenScroll>
      <ScreenFooter>
        <Button
          label={t("common.save")}
          isLoading={profileMutation.isPending}
          onPress={saveStatement}
        />
      </ScreenFooter>
    </Screen>
  );
};
