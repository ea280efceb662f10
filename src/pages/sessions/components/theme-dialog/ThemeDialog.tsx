import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { addThemes } from "@/domain/sessions/themes";
import { Button } from "@/shared/ui/button/Button";
import { Dialog } from "@/shared/ui/dialog/Dialog";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import type { ThemeFormValues } from "../../form/theme-schema";
import { buildThemeSchema } from "../../form/theme-schema";

type ThemeDialogProps = {
  themes: string[];
  onChange: (themes: string[]) => void;
  onClose: () => void;
};

export const ThemeDialog = ({ themes, onChange, onClose }: ThemeDialogProps): ReactElement => {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<ThemeFormValues>({
    resolver: zodResolver(buildThemeSchema(themes)),
    defaultValues: { text: "" },
  });
  const submitText = handleSubmit(({ text }) => onChange(addThemes(themes, text)));

  return (
    <Dialog title={t("sessions.themes.addTitle")} onClose={onClose}>
      <FormTextField
        control={control}
        name="text"
        label={t("sessions.themes.label")}
        isLabelHidden
        placeholder={t("sessions.themes.placeholder")}
        autoFocus
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={() => submitText()}
      />
      <Button label={t("sessions.themes.add")} onPress={submitText} />
      <Button label={t("common.cancel")} variant="secondary" onPress={onClose} />
    </Dialog>
  );
};
