import clamp from "lodash/clamp";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { COMPARISON_SIDES, type VisitPair } from "@/domain/spots/spot-visits";
import { getSessionDate } from "@/domain/time/local-date";
import { formatShortDate } from "@/lib/i18n/format-date";
import { PhotoImage } from "@/shared/components/photo-image/PhotoImage";
import { useToday } from "@/shared/hooks/useToday";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";
import { formatArtworkLabel } from "../../visits/format-visit";

const MIN_ASPECT_RATIO = 0.7;
const MAX_ASPECT_RATIO = 2;

/** Two pieces side by side, uncropped, in frames as tall as the taller of them needs. */
export const ArtworkPair = ({ pair }: { pair: VisitPair }): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const aspectRatios = COMPARISON_SIDES.map(
    (side) => pair[side].artwork.width / pair[side].artwork.height,
  );
  const aspectRatio = clamp(Math.min(...aspectRatios), MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);

  return (
    <View style={styles.pair}>
      {COMPARISON_SIDES.map((side) => {
        const { session, artwork } = pair[side];
        return (
          <View key={side} style={styles.side}>
            <PhotoImage
              photo={artwork}
              size="thumbnail"
              contentFit="contain"
              accessibilityLabel={formatArtworkLabel(side, session)}
              style={{ aspectRatio }}
            />
            <Text aria-hidden variant="metadata" color="textSecondary">
              {t("spots.comparison.caption", {
                side: t(`spots.comparison.sides.${side}`),
                date: formatShortDate(getSessionDate(session), today),
              })}
            </Text>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: SPACING.sm },
  side: { flex: 1, gap: SPACING.xs },
});
