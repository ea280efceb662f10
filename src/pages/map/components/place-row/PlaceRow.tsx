import Navigation2 from "lucide-react-native/icons/navigation-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  calculateBearing,
  calculateDistanceMeters,
  estimateWalkingMinutes,
} from "@/domain/geo/geodesy";
import type { Coordinates } from "@/domain/records/spot";
import type { Place } from "@/lib/api/generated/types.gen";
import { formatBearing, formatDistance } from "@/lib/i18n/format-distance";
import { useProfile } from "@/lib/settings/user-settings";
import { SpotThumbnail } from "@/shared/components/spot-thumbnail/SpotThumbnail";
import { useWindowClass } from "@/shared/hooks/useWindowClass";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { Colors } from "@/theme/colors.constant";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";
import { useStyles } from "@/theme/hooks/useStyles";
import { SCREEN_GUTTER, SPACING } from "@/theme/layout.constant";

const THUMBNAIL_SIZE = 44;

type PlaceRowProps = {
  place: Place;
  position: Coordinates | null;
  isSelected: boolean;
  onPress: () => void;
};

export const PlaceRow = ({ place, position, isSelected, onPress }: PlaceRowProps): ReactElement => {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const { isNarrow } = useWindowClass();
  const isLargeText = useIsLargeText();
  const styles = useStyles(createStyles);
  const route = position && {
    distanceMeters: calculateDistanceMeters(position, place),
    bearing: calculateBearing(position, place),
  };
  const minutes = route && estimateWalkingMinutes(route.distanceMeters);
  const typeLabel = t(`spots.types.${place.type}`);

  const routeLabel = route && (
    <View style={styles.route}>
      <View
        role="img"
        aria-label={formatBearing(route.bearing)}
        style={{ transform: [{ rotate: `${route.bearing}deg` }] }}
      >
        <Icon icon={Navigation2} size={14} color="textSecondary" />
      </View>
      <Text variant="metadata" color="textSecondary">
        {formatDistance(route.distanceMeters, unitSystem)}
      </Text>
    </View>
  );

  return (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {!isNarrow && <SpotThumbnail spotType={place.type} size={THUMBNAIL_SIZE} />}
      <View style={styles.labels}>
        <Text variant="label" numberOfLines={2}>
          {place.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {minutes ? `${typeLabel} · ${t("map.walkingTime", { minutes })}` : typeLabel}
        </Text>
        {isLargeText && routeLabel}
      </View>
      {!isLargeText && routeLabel}
    </Touchable>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.md,
      marginHorizontal: -SCREEN_GUTTER,
      paddingHorizontal: SCREEN_GUTTER,
      paddingVertical: 10,
    },
    selectedRow: { backgroundColor: colors.surfaceMuted },
    labels: { flex: 1 },
    route: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  });
