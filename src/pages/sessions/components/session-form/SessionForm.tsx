import type { ReactElement, ReactNode } from "react";
import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { findTimesError } from "@/domain/sessions/session-times";
import { Button } from "@/shared/ui/button/Button";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Section } from "@/shared/ui/section/Section";
import { hideToast } from "@/shared/ui/toast-host/toast-store";
import type { EditableFields } from "../../form/session-schema";
import { toEditableFields } from "../../form/session-schema";
import type { SessionFormApi } from "../../form/useSessionForm";
import type { PhotosAddedHandler } from "../../hooks/useAddPhotos";
import { AttachedChallenge } from "../attached-challenge/AttachedChallenge";
import { MediumField } from "../medium-field/MediumField";
import { PaletteField } from "../palette-field/PaletteField";
import { PhotoGrid } from "../photo-grid/PhotoGrid";
import { SpotAndTimeFields } from "../spot-and-time-fields/SpotAndTimeFields";
import { ThemesField } from "../themes-field/ThemesField";
import { TimesSheet } from "../times-sheet/TimesSheet";

type SessionFormProps = {
  sessionId: string;
  form: SessionFormApi;
  /** Puts the spot and times above the other details, for a session that was not timed. */
  areTimesFirst?: boolean;
  isSaving: boolean;
  onSave: (fields: EditableFields) => void;
  onPhotosAdded?: PhotosAddedHandler;
  /** Follows the last field. */
  children?: ReactNode;
};

export const SessionForm = ({
  sessionId,
  form,
  areTimesFirst = false,
  isSaving,
  onSave,
  onPhotosAdded,
  children,
}: SessionFormProps): ReactElement => {
  const { t } = useTranslation();
  const { control } = form;
  const { startedAt } = useWatch({ control, name: "times" });
  const { field: paletteField } = useController({ control, name: "palette" });
  const { field: challengeField } = useController({ control, name: "challengeId" });
  const [isTimesSheetOpen, setIsTimesSheetOpen] = useState(
    () => findTimesError(form.getValues("times"), new Date()) !== null,
  );

  const submitForm = form.handleSubmit(
    (values) => {
      // An earlier failure, or an undo of this form, must not outlive the save.
      hideToast();
      onSave(toEditableFields(values));
    },
    (errors) => setIsTimesSheetOpen(errors.times !== undefined),
  );

  const spotAndTimeFields = (
    <SpotAndTimeFields control={control} onEditTimes={() => setIsTimesSheetOpen(true)} />
  );

  return (
    <>
      <ScreenScroll>
        <PhotoGrid
          sessionId={sessionId}
          startedAt={startedAt}
          variant="form"
          onPhotosAdded={onPhotosAdded}
        />
        <FormTextField
          control={control}
          name="title"
          label={t("sessions.form.titleLabel")}
          isLabelHidden
          placeholder={t("sessions.form.titlePlaceholder")}
          enterKeyHint="done"
        />
        {areTimesFirst && spotAndTimeFields}
        <MediumField control={control} />
        <PaletteField
          sessionId={sessionId}
          palette={paletteField.value}
          onChange={paletteField.onChange}
        />
        <ThemesField control={control} />
        {!areTimesFirst && spotAndTimeFields}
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
        <AttachedChallenge challengeId={challengeField.value} onChange={challengeField.onChange} />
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
