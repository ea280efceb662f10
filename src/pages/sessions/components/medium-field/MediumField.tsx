import uniq from "lodash/uniq";
import type { ReactElement } from "react";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { MEDIA } from "@/domain/records/medium";
import { useProfile } from "@/lib/settings/user-settings";
import { Chip } from "@/shared/ui/chip/Chip";
import { ChipGroup } from "@/shared/ui/chip-group/ChipGroup";
import { Section } from "@/shared/ui/section/Section";
import type { SessionFieldProps } from "../../form/useSessionForm";

export const MediumField = ({ control }: SessionFieldProps): ReactElement => {
  const { t } = useTranslation();
  const { media: userMedia } = useProfile();
  const { field } = useController({ control, name: "medium" });
  // The order is fixed at mount: the selected chip starts in view, and a press moves no chip.
  const [orderedMedia] = useState(() => uniq([field.value, ...userMedia, ...MEDIA]));

  return (
    <Section title={t("sessions.form.medium")}>
      <ChipGroup isScrollable>
        {orderedMedia.map((medium) => (
          <Chip
            key={medium}
            role="radio"
            label={t(`common.media.${medium}`)}
            isSelected={medium === field.value}
            onPress={() => field.onChange(medium)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
};
