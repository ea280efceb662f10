import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { calculateBearing, calculateDistanceMeters } from "@/domain/geo/geodesy";
import type { Coordinates, Spot } from "@/domain/records/spot";
import { formatBearing, formatDistance } from "@/lib/i18n/format-distance";
import { usePosition } from "@/lib/location/usePosition";
import { useProfile } from "@/lib/settings/user-settings";
import { Text } from "@/shared/ui/text/Text";

// Closer than this, a phone's position is too rough to give a direction.
const MIN_DIRECTION_DISTANCE_METERS = 25;
const MAX_LARGE_NAME_LENGTH = 22;

type LocationTitleProps = { location: Pick<Spot, "name" | "type" | "lat" | "lng"> };

/** The name of a spot or place, under its type and where it lies from the user. */
export const LocationTitle = ({ location }: LocationTitleProps): ReactElement => {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const { position } = usePosition();

  const formatRelativePosition = (origin: Coordinates): string => {
    const distanceMeters = calculateDistanceMeters(origin, location);
    if (distanceMeters < MIN_DIRECTION_DISTANCE_METERS) {
      return t("map.atPosition");
    }
    return t("map.relativePosition", {
      distance: formatDistance(distanceMeters, unitSystem),
      direction: formatBearing(calculateBearing(origin, location)),
    });
  };
  const typeLabel = t(`spots.types.${location.type}`);

  return (
    <View style={styles.title}>
      <Text variant="metadata" color="textSecondary">
        {position ? `${typeLabel} · ${formatRelativePosition(position)}` : typeLabel}
      </Text>
      <Text
        role="heading"
        variant={location.name.length > MAX_LARGE_NAME_LENGTH ? "heading" : "name"}
      >
        {location.name}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({ title: { gap: 2 } });
