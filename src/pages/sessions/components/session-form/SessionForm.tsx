import type { ReactElement, ReactNode } from "react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { findTimesError } from "@/domain/sessions/session-times";
import { Button } from "@/shared/ui/button/Button";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Section } from "@/shared/ui/section/Section";
import type { EditableFields } from "../../form/session-schema";
import { toEditableFields } from "../../form/session-schema";
import type { SessionFormApi } from "../../form/useSessionForm";
import { MediumField } from "../medium-field/MediumField";
import { SpotAndTimeFields } from "../spot-and-time-fields/SpotAndTimeFields";
import { ThemesField } from "../themes-field/ThemesField";
import { TimesSheet } from "../times-sheet/TimesSheet";

type SessionFormProps = {
  form: SessionFormApi;
  isSaving: boolean;
  onSave: (fields: EditableFields) => void;
  /** Follows the last field. */
  children?: ReactNode;
};

export const SessionForm = ({
  form,
  isSaving,
  onSave,
  children,
}: SessionFormProps): ReactElement => {
  const { t } = useTranslation();
  const { control } = form;
  const [isTimesSheetOpen, setIsTimesSheetOpen] = useState(
    () => findTimesError(form.getValues("times"), new Date()) !== null,
  );

  const submitForm = form.handleSubmit(
    (values) => onSave(toEditableFields(values)),
    (errors) => setIsTimesSheetOpen(errors.times !== undefined),
  );

  return (
    <>
      <ScreenScroll>
        <FormTextField
          control={control}
          name="title"
          label={t("sessions.form.titleLabel")}
          isLabelHidden
          placeholder={t("sessions.form.titlePlaceholder")}
          enterKeyHint="done"
        />
        <MediumField control={control} />
        <ThemesField control={control} />
        <SpotAndTimeFields control={control} onEditTimes={() => setIsTimesSheetOpen(true)} />
        <Section title={t("sessions.form.notes")}>
          <FormTextField
            control={control}
            name="notes"
            label={t("sessions.form.notes")}
            isLabelHidden
            placeholder={t("sessions.form.notesPlaceholder")}
            multiline
          />
        </Section>
        {children}
      </ScreenScroll>
      <ScreenFooter>
        <Button label={t("sessions.form.save")} isLoading={isSaving} onPress={submitForm} />
      </ScreenFooter>
      {isTimesSheetOpen && (
        <TimesSheet control={control} onClose={() => setIsTimesSheetOpen(false)} />
      )}
    </>
  );
};
