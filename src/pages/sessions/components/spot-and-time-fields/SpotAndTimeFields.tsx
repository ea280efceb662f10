import Clock from "lucide-react-native/icons/clock";
import House from "lucide-react-native/icons/house";
import MapPin from "lucide-react-native/icons/map-pin";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SESSION_SETTINGS } from "@/domain/records/session";
import { calculateDurationMin } from "@/domain/sessions/session-times";
import { getSessionDate } from "@/domain/time/local-date";
import { formatShortDate } from "@/lib/i18n/format-date";
import { formatMinutes } from "@/lib/i18n/format-number";
import { useSpotQuery } from "@/lib/spots/useSpotQuery";
import { useToday } from "@/shared/hooks/useToday";
import { Chip } from "@/shared/ui/chip/Chip";
import { ChipGroup } from "@/shared/ui/chip-group/ChipGroup";
import { FieldError } from "@/shared/ui/field-error/FieldError";
import { LinkRow } from "@/shared/ui/link-row/LinkRow";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { Section } from "@/shared/ui/section/Section";
import type { SessionFieldProps } from "../../form/useSessionForm";
import { formatTimeRange } from "../../format-time-range";
import { SpotPickerSheet } from "../spot-picker-sheet/SpotPickerSheet";

const SETTING_ICONS = { indoor: House, outdoor: Sun };

type SpotAndTimeFieldsProps = SessionFieldProps & { onEditTimes: () => void };

export const SpotAndTimeFields = ({
  control,
  onEditTimes,
}: SpotAndTimeFieldsProps): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const { field: settingField } = useController({ control, name: "setting" });
  const { field: timesField, fieldState: timesState } = useController({ control, name: "times" });
  const { field: spotField } = useController({ control, name: "spotId" });
  const { data: spot } = useSpotQuery(spotField.value);
  const [isSpotPickerOpen, setIsSpotPickerOpen] = useState(false);
  const times = timesField.value;

  return (
    <Section title={t("sessions.form.whereAndWhen")}>
      <ChipGroup>
        {SESSION_SETTINGS.map((setting) => (
          <Chip
            key={setting}
            role="radio"
            icon={SETTING_ICONS[setting]}
            label={t(`sessions.settings.${setting}`)}
            isSelected={setting === settingField.value}
            onPress={() => settingField.onChange(setting)}
          />
        ))}
      </ChipGroup>
      <ListGroup>
        <LinkRow
          icon={MapPin}
          label={spot?.name ?? t(spot === null ? "common.noSpot" : "common.loading")}
          onPress={() => setIsSpotPickerOpen(true)}
        />
        <LinkRow
          icon={Clock}
          label={`${formatShortDate(getSessionDate(times), today)}, ${formatTimeRange(times)}`}
          value={timesState.invalid ? undefined : formatMinutes(calculateDurationMin(times))}
          isDestructive={timesState.invalid}
          onPress={onEditTimes}
        />
      </ListGroup>
      <FieldError message={timesState.error?.message} />
      {isSpotPickerOpen && (
        <SpotPickerSheet
          selectedSpotId={spotField.value}
          onSelect={spotField.onChange}
          onClose={() => setIsSpotPickerOpen(false)}
        />
      )}
    </Section>
  );
};
