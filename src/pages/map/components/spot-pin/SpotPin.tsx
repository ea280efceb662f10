import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { SpotSummary } from "@/domain/spots/spot-summary";
import { SpotThumbnail } from "@/shared/components/spot-thumbnail/SpotThumbnail";
import { Text } from "@/shared/ui/text/Text";
import type { Colors } from "@/theme/colors.constant";
import { useAppTheme } from "@/theme/hooks/useAppTheme";
import { useStyles } from "@/theme/hooks/useStyles";
import { RADIUS, SPACING } from "@/theme/layout.constant";
import { calculateArtworkSize } from "./artwork-size";

const BADGE_SIZE = 22;
const TIP_SIZE = 7;

type SpotPinProps = {
  spot: Pick<SpotSummary, "type" | "visitCount" | "coverPhoto">;
  isSelected?: boolean;
};

/** The spot's latest artwork in a frame that grows with its visits. The tip marks the position. */
export const SpotPin = ({ spot, isSelected = false }: SpotPinProps): ReactElement => {
  const { colors } = useAppTheme();
  const styles = useStyles(createStyles);
  const frameColor = isSelected ? colors.streak : colors.accent;

  return (
    <View style={styles.pin}>
      <View style={[styles.frame, { borderColor: frameColor }]}>
        <SpotThumbnail
          spotType={spot.type}
          photo={spot.coverPhoto}
          size={calculateArtworkSize(spot.visitCount)}
        />
      </View>
      <View style={[styles.tip, { borderTopColor: frameColor }]} />
      {spot.visitCount > 0 && (
        <View style={styles.badge}>
          <Text
            variant="captionLabel"
            color="background"
            allowFontScaling={false}
            style={styles.count}
          >
            {spot.visitCount}
          </Text>
        </View>
      )}
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    // The padding holds the badge and enlarges the touch target of the smallest pin.
    pin: { alignItems: "center", paddingTop: BADGE_SIZE / 2, paddingHorizontal: BADGE_SIZE / 2 },
    frame: {
      padding: 1,
      borderWidth: 3,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surface,
    },
    tip: {
      borderTopWidth: TIP_SIZE,
      borderLeftWidth: TIP_SIZE,
      borderRightWidth: TIP_SIZE,
      borderLeftColor: "transparent",
      borderRightColor: "transparent",
    },
    badge: {
      position: "absolute",
      top: 2,
      right: 2,
      minWidth: BADGE_SIZE,
      height: BADGE_SIZE,
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: SPACING.xs,
      borderRadius: BADGE_SIZE / 2,
      backgroundColor: colors.textPrimary,
    },
    count: { fontSize: 12 },
  });
