import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SpotCluster } from "@/domain/spots/spot-clusters";
import { SpotThumbnail } from "@/shared/components/spot-thumbnail/SpotThumbnail";
import { Text } from "@/shared/ui/text/Text";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { RADIUS, SPACING } from "@/theme/layout.constant";

const ARTWORK_SIZE = 48;

/** A stack of pictures that stands for several spots. */
export const ClusterPin = ({
  leadSpot,
  spotCount,
}: Pick<SpotCluster, "leadSpot" | "spotCount">): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.pin}>
      <View>
        <View style={[styles.frame, styles.lowerFrame, { transform: [{ rotate: "-11deg" }] }]} />
        <View style={[styles.frame, styles.lowerFrame, { transform: [{ rotate: "9deg" }] }]} />
        <View style={styles.frame}>
          <SpotThumbnail spotType={leadSpot.type} photo={leadSpot.coverPhoto} size={ARTWORK_SIZE} />
        </View>
      </View>
      <View style={styles.label}>
        <Text
          variant="captionLabel"
          color="onAccent"
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.count}
        >
          {t("map.markers.cluster", { spotCount })}
        </Text>
      </View>
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    pin: { alignItems: "center", padding: SPACING.sm },
    frame: {
      padding: 1,
      borderWidth: 2,
      borderRadius: RADIUS.control,
      borderColor: colors.accent,
      backgroundColor: colors.surface,
    },
    lowerFrame: { position: "absolute", inset: 0 },
    label: {
      marginTop: -SPACING.sm,
      paddingHorizontal: SPACING.sm,
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.accent,
    },
    count: { fontSize: 12 },
  });
