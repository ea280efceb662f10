import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { calculateDistanceMeters } from "@/domain/geo/geodesy";
import type { Coordinates } from "@/domain/records/spot";
import type { SpotSummary } from "@/domain/spots/spot-summary";
import { formatDistance } from "@/lib/i18n/format-distance";
import { useProfile } from "@/lib/settings/user-settings";
import { SpotThumbnail } from "@/shared/components/spot-thumbnail/SpotThumbnail";
import { Text } from "@/shared/ui/text/Text";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";
import { SPACING } from "@/theme/layout.constant";

type SpotRowProps = {
  spot: SpotSummary;
  position: Coordinates | null;
  thumbnailSize: number;
  /** An icon at the end of the row. */
  children?: ReactNode;
};

/** The layout of a spot in a list. Its parent makes it interactive. */
export const SpotRow = ({
  spot,
  position,
  thumbnailSize,
  children,
}: SpotRowProps): ReactElement => {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const isLargeText = useIsLargeText();

  const distanceLabel = position && (
    <Text variant="metadata" color="textSecondary">
      {formatDistance(calculateDistanceMeters(position, spot), unitSystem)}
    </Text>
  );

  return (
    <View style={styles.row}>
      <SpotThumbnail spotType={spot.type} photo={spot.coverPhoto} size={thumbnailSize} />
      <View style={styles.labels}>
        <Text variant="label" numberOfLines={2}>
          {spot.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(`spots.types.${spot.type}`)} · {t("spots.visitCount", { count: spot.visitCount })}
        </Text>
        {isLargeText && distanceLabel}
      </View>
      {!isLargeText && distanceLabel}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.md },
  labels: { flex: 1 },
});
