import { router } from "expo-router";
import Brush from "lucide-react-native/icons/brush";
import Ruler from "lucide-react-native/icons/ruler";
import SunMoon from "lucide-react-native/icons/sun-moon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { UNIT_SYSTEMS } from "@/domain/records/profile";
import { useUserSettings } from "@/lib/settings/user-settings";
import { useUpdateProfileMutation } from "@/lib/settings/useUpdateProfileMutation";
import { LinkRow } from "@/shared/ui/link-row/LinkRow";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { OptionRow } from "@/shared/ui/option-row/OptionRow";
import { Section } from "@/shared/ui/section/Section";
import { formatMediaSummary } from "../../format-media";
import { useSetColorSchemeMutation } from "../../hooks/useSetColorSchemeMutation";
import { ReminderRow } from "../reminder-row/ReminderRow";

const COLOR_SCHEME_OPTIONS = [null, "light", "dark"] as const;

export const SettingsSection = (): ReactElement => {
  const { t } = useTranslation();
  const { profile, preferredColorScheme } = useUserSettings();
  const { mutate: updateProfile } = useUpdateProfileMutation();
  const { mutate: setColorScheme } = useSetColorSchemeMutation();

  return (
    <Section title={t("profile.sections.settings")}>
      <ListGroup>
        <LinkRow
          icon={Brush}
          label={t("profile.edit.media")}
          value={formatMediaSummary(profile.media)}
          onPress={() => router.navigate("/settings/profile")}
        />
        <ReminderRow />
        <OptionRow
          icon={Ruler}
          title={t("profile.units.title")}
          options={UNIT_SYSTEMS.map((value) => ({
            value,
            label: t(`profile.units.${value}.label`),
            description: t(`profile.units.${value}.description`),
          }))}
          selectedValue={profile.unitSystem}
          onSelect={(unitSystem) => updateProfile({ unitSystem })}
        />
        <OptionRow
          icon={SunMoon}
          title={t("profile.appearance.title")}
          options={COLOR_SCHEME_OPTIONS.map((value) => ({
            value,
            label: t(`profile.appearance.${value ?? "automatic"}`),
          }))}
          selectedValue={preferredColorScheme}
          onSelect={(colorScheme) => setColorScheme(colorScheme)}
        />
      </ListGroup>
    </Section>
  );
};
