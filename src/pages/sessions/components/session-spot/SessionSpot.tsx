import ChevronDown from "lucide-react-native/icons/chevron-down";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { calculateDistanceMeters } from "@/domain/geo/geodesy";
import type { Coordinates } from "@/domain/records/spot";
import { formatDistance } from "@/lib/i18n/format-distance";
import { useProfile } from "@/lib/settings/user-settings";
import { useSpotQuery } from "@/lib/spots/useSpotQuery";
import { Chip } from "@/shared/ui/chip/Chip";
import { SPACING } from "@/theme/layout.constant";
import { LightLine } from "../light-line/LightLine";
import { SpotPickerSheet } from "../spot-picker-sheet/SpotPickerSheet";

type SessionSpotProps = {
  spotId: string | null;
  /** Where the session started, when that is known. */
  coordinates: Coordinates | null;
  onChange: (spotId: string | null) => void;
};

/** The active session's spot, which opens the picker, and the light there. */
export const SessionSpot = ({ spotId, coordinates, onChange }: SessionSpotProps): ReactElement => {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const { data: spot } = useSpotQuery(spotId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = spot?.name ?? t("common.noSpot");
  const lightCoordinates = spot ?? coordinates;

  return (
    <View style={styles.container}>
      <Chip
        label={name}
        accessibilityLabel={t("spots.chipLabel", { name })}
        icon={spot ? MapPin : MapPinOff}
        detail={
          spot && coordinates
            ? formatDistance(calculateDistanceMeters(coordinates, spot), unitSystem)
            : undefined
        }
        trailingIcon={ChevronDown}
        onPress={() => setIsPickerOpen(true)}
      />
      {lightCoordinates && <LightLine coordinates={lightCoordinates} />}
      {isPickerOpen && (
        <SpotPickerSheet
          selectedSpotId={spotId}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignSelf: "stretch", alignItems: "center", gap: SPACING.xs },
});
