import Sunset from "lucide-react-native/icons/sunset";
import { createContext, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatNextLight } from "@/lib/i18n/format-light";
import { useRequiredContext } from "@/lib/react/useRequiredContext";
import { useCurrentMinute } from "@/shared/hooks/useCurrentMinute";
import { Chip } from "@/shared/ui/chip/Chip";
import { ChipGroup } from "@/shared/ui/chip-group/ChipGroup";
import { Icon } from "@/shared/ui/icon/Icon";
import { SheetHandle } from "@/shared/ui/sheet-handle/SheetHandle";
import { Text } from "@/shared/ui/text/Text";
import { CONTENT_COLUMN, SPACING } from "@/theme/layout.constant";
import type { NearbySearch } from "../../hooks/useNearbySearch";

const PLACE_FILTERS = [undefined, "park", "garden", "viewpoint"] as const;

/** BottomSheet renders its handle component itself, so the search cannot be a prop. */
export const NearbySearchContext = createContext<NearbySearch | null>(null);

/** The title and filters of the Nearby sheet, by which it is dragged. */
export const NearbyHandle = (): ReactElement => {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const search = useRequiredContext(NearbySearchContext, "NearbySearchContext");
  const { center, places, failure } = search;
  const pendingTitle = t(failure ? "map.nearby.toggle" : "map.nearby.loading");

  return (
    <View style={CONTENT_COLUMN}>
      <SheetHandle />
      <View style={styles.titleRow}>
        <Text role="heading" variant="heading" aria-live="polite">
          {places ? t("map.nearby.placeCount", { count: places.length }) : pendingTitle}
        </Text>
        {center && (
          <View style={styles.light}>
            <Icon icon={Sunset} size={16} color="streak" />
            <Text variant="metadata" color="textSecondary">
              {formatNextLight(center, now)}
            </Text>
          </View>
        )}
      </View>
      <ChipGroup isScrollable>
        {PLACE_FILTERS.map((placeType) => (
          <Chip
            key={placeType ?? "all"}
            role="radio"
            label={t(`map.nearby.filters.${placeType ?? "all"}`)}
            isSelected={placeType === search.placeType}
            onPress={() => search.setPlaceType(placeType)}
          />
        ))}
      </ChipGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  light: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
