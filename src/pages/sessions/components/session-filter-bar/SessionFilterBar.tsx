import truncate from "lodash/truncate";
import uniq from "lodash/uniq";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MEDIA } from "@/domain/records/medium";
import type { SessionFilter } from "@/domain/sessions/session-search";
import { useProfile } from "@/lib/settings/user-settings";
import { Chip } from "@/shared/ui/chip/Chip";
import { ChipGroup } from "@/shared/ui/chip-group/ChipGroup";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { OptionSheet } from "@/shared/ui/option-sheet/OptionSheet";
import { TextField } from "@/shared/ui/text-field/TextField";
import { CONTENT_COLUMN, SPACING } from "@/theme/layout.constant";
import { useSpotListQuery } from "../../hooks/useSpotListQuery";
import { ThemeFilterSheet } from "../theme-filter-sheet/ThemeFilterSheet";

const FILTER_NAMES = ["medium", "spot", "theme"] as const;
const MAX_CHIP_LABEL_LENGTH = 20;

type SessionFilterBarProps = { filter: SessionFilter; onChange: (filter: SessionFilter) => void };

export const SessionFilterBar = ({ filter, onChange }: SessionFilterBarProps): ReactElement => {
  const { t } = useTranslation();
  const { media: userMedia } = useProfile();
  const { data: spots } = useSpotListQuery();
  const [openFilterName, setOpenFilterName] = useState<(typeof FILTER_NAMES)[number]>();
  const closeSheet = (): void => setOpenFilterName(undefined);

  const spotName =
    spots?.find(({ id }) => id === filter.spotId)?.name ??
    t(spots ? "common.noSpot" : "common.loading");
  const valueLabels = {
    medium: filter.medium && t(`common.media.${filter.medium}`),
    spot: filter.spotId && spotName,
    theme: filter.theme,
  };

  return (
    <View style={styles.bar}>
      <TextField
        label={t("sessions.list.search")}
        isLabelHidden
        placeholder={t("sessions.list.searchPlaceholder")}
        icon={Search}
        value={filter.searchText}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          filter.searchText !== "" && (
            <IconButton
              icon={X}
              color="textSecondary"
              accessibilityLabel={t("sessions.list.clearSearch")}
              onPress={() => onChange({ ...filter, searchText: "" })}
            />
          )
        }
      />
      <ChipGroup isScrollable>
        {FILTER_NAMES.map((name) => {
          const label = t(`sessions.list.filters.${name}.label`);
          const value = valueLabels[name];
          return (
            <Chip
              key={name}
              label={truncate(value ?? label, { length: MAX_CHIP_LABEL_LENGTH, omission: "…" })}
              accessibilityLabel={
                value === null ? label : t("sessions.list.activeFilter", { filter: label, value })
              }
              isSelected={value !== null}
              trailingIcon={ChevronDown}
              onPress={() => setOpenFilterName(name)}
            />
          );
        })}
      </ChipGroup>
      {openFilterName === "medium" && (
        <OptionSheet
          title={t("sessions.list.filters.medium.label")}
          options={[
            { value: null, label: t("sessions.list.filters.medium.all") },
            ...uniq([...userMedia, ...MEDIA]).map((medium) => ({
              value: medium,
              label: t(`common.media.${medium}`),
            })),
          ]}
          selectedValue={filter.medium}
          onSelect={(medium) => onChange({ ...filter, medium })}
          onClose={closeSheet}
        />
      )}
      {openFilterName === "spot" && (
        <OptionSheet
          title={t("sessions.list.filters.spot.label")}
          options={[
            { value: null, label: t("sessions.list.filters.spot.all") },
            ...(spots ?? []).map(({ id, name }) => ({ value: id, label: name })),
          ]}
          selectedValue={filter.spotId}
          onSelect={(spotId) => onChange({ ...filter, spotId })}
          onClose={closeSheet}
        />
      )}
      {openFilterName === "theme" && (
        <ThemeFilterSheet
          selectedTheme={filter.theme}
          onSelect={(theme) => onChange({ ...filter, theme })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingBottom: SPACING.xs },
});
