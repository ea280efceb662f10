import { zodResolver } from "@hookform/resolvers/zod";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { addThemes } from "@/domain/sessions/themes";
import { Button } from "@/shared/ui/button/Button";
import { Chip } from "@/shared/ui/chip/Chip";
import { Dialog } from "@/shared/ui/dialog/Dialog";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import type { ThemeFormValues } from "../../form/theme-schema";
import { buildThemeSchema } from "../../form/theme-schema";

type AddThemeChipProps = { themes: string[]; onChange: (themes: string[]) => void };

/** The form outlives its dialog, so a stray press on the backdrop loses no typed text. */
export const AddThemeChip = ({ themes, onChange }: AddThemeChipProps): ReactElement => {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { control, handleSubmit, reset } = useForm<ThemeFormValues>({
    resolver: zodResolver(buildThemeSchema(themes)),
    defaultValues: { text: "" },
  });

  const clearAndClose = (): void => {
    reset();
    setIsDialogOpen(false);
  };

  const submitText = handleSubmit(({ text }) => {
    onChange(addThemes(themes, text));
    clearAndClose();
  });

  return (
    <>
      <Chip
        icon={Plus}
        label={t("sessions.themes.add")}
        accessibilityLabel={t("sessions.themes.addTitle")}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog title={t("sessions.themes.addTitle")} onClose={() => setIsDialogOpen(false)}>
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
          <Button label={t("common.cancel")} variant="secondary" onPress={clearAndClose} />
        </Dialog>
      )}
    </>
  );
};
