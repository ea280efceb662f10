import uniq from "lodash/uniq";
import xor from "lodash/xor";
import type { ReactElement } from "react";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { findThemesError } from "@/domain/sessions/themes";
import { Chip } from "@/shared/ui/chip/Chip";
import { ChipGroup } from "@/shared/ui/chip-group/ChipGroup";
import { Section } from "@/shared/ui/section/Section";
import { showToast } from "@/shared/ui/toast-host/toast-store";
import { formatThemesError } from "../../form/session-schema";
import type { SessionFieldProps } from "../../form/useSessionForm";
import { useUsedThemesQuery } from "../../hooks/useUsedThemesQuery";
import { AddThemeChip } from "../add-theme-chip/AddThemeChip";

const SUGGESTED_THEME_COUNT = 6;
const SAMPLED_SESSION_COUNT = 100;

export const ThemesField = ({ control }: SessionFieldProps): ReactElement => {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "themes" });
  const { data: usedThemes } = useUsedThemesQuery(SAMPLED_SESSION_COUNT);
  // A deselected theme keeps its chip, so that a mistaken press loses no typed text.
  const [initialThemes] = useState(field.value);
  const [typedThemes, setTypedThemes] = useState<string[]>([]);
  const defaultThemes = t("sessions.themes.suggestions", { returnObjects: true });
  const suggestedThemes = usedThemes
    ? uniq([...usedThemes, ...defaultThemes]).slice(0, SUGGESTED_THEME_COUNT)
    : [];

  const toggleTheme = (theme: string): void => {
    const themes = xor(field.value, [theme]);
    const error = findThemesError(themes);
    if (error === null) {
      field.onChange(themes);
    } else {
      showToast({ message: formatThemesError(error) });
    }
  };

  const applyTypedThemes = (themes: string[]): void => {
    field.onChange(themes);
    setTypedThemes([...typedThemes, ...themes]);
  };

  return (
    <Section title={t("sessions.themes.title")}>
      <ChipGroup>
        {uniq([...initialThemes, ...suggestedThemes, ...typedThemes, ...field.value]).map(
          (theme) => (
            <Chip
              key={theme}
              role="checkbox"
              label={theme}
              isSelected={field.value.includes(theme)}
              onPress={() => toggleTheme(theme)}
            />
          ),
        )}
        <AddThemeChip themes={field.value} onChange={applyTypedThemes} />
      </ChipGroup>
    </Section>
  );
};
