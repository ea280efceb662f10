import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import {
  type ArtworkVisit,
  COMPARISON_SIDES,
  type ComparisonSide,
  type VisitPair,
} from "@/domain/spots/spot-visits";
import { getSessionDate } from "@/domain/time/local-date";
import { formatDate } from "@/lib/i18n/format-date";
import { formatSessionTitle } from "@/lib/i18n/format-session";
import { PhotoImage } from "@/shared/components/photo-image/PhotoImage";
import { PhotoLabel } from "@/shared/ui/photo-label/PhotoLabel";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { RADIUS, SCREEN_GUTTER, SPACING } from "@/theme/layout.constant";

const THUMBNAIL_SIZE = 56;

type VisitStripProps = {
  /** Latest first. */
  visits: ArtworkVisit[];
  pair: VisitPair;
  editedSide: ComparisonSide;
  onChoose: (visit: ArtworkVisit) => void;
};

/** Every visit's artwork, oldest on the left. */
export const VisitStrip = ({
  visits,
  pair,
  editedSide,
  onChoose,
}: VisitStripProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  const renderVisit = ({ item: visit }: { item: ArtworkVisit }): ReactElement => {
    const { session, artwork } = visit;
    const date = getSessionDate(session);
    const side = COMPARISON_SIDES.find((name) => pair[name].session.id === session.id);
    return (
      <Touchable
        role="radio"
        aria-checked={side === editedSide}
        aria-label={t("spots.comparison.visitLabel", {
          title: formatSessionTitle(session),
          date: formatDate(date, "dayMonthYear"),
        })}
        onPress={() => onChoose(visit)}
        style={styles.visit}
      >
        <View
          style={[
            styles.frame,
            side && styles.comparedFrame,
            side === editedSide && styles.editedFrame,
          ]}
        >
          <PhotoImage photo={artwork} size="thumbnail" style={styles.thumbnail} />
          {side && <PhotoLabel label={t(`spots.comparison.sides.${side}`)} />}
        </View>
        <Text variant="metadata" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {formatDate(date, "dayMonth")}
        </Text>
      </Touchable>
    );
  };

  return (
    <FlatList
      horizontal
      data={[...visits].reverse()}
      keyExtractor={({ session }) => session.id}
      renderItem={renderVisit}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0 },
    content: { gap: SPACING.xs, paddingHorizontal: SCREEN_GUTTER },
    visit: { alignItems: "center", gap: 2 },
    frame: { padding: 2, borderWidth: 2, borderRadius: RADIUS.control, borderColor: "transparent" },
    comparedFrame: { borderColor: colors.outline },
    editedFrame: { borderColor: colors.accent },
    thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  });
