import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Piece } from "@/domain/portfolio/piece";
import { getSessionDate } from "@/domain/time/local-date";
import { formatShortDate } from "@/lib/i18n/format-date";
import { PaletteStrip } from "@/shared/components/palette-strip/PaletteStrip";
import { useToday } from "@/shared/hooks/useToday";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { MIN_TOUCH_TARGET, SPACING } from "@/theme/layout.constant";
import { formatPieceMaterials, formatPieceOrigin, formatPieceTitle } from "../../format-piece";

const SWATCH_WIDTH = 20;

export const PieceCaption = ({ piece }: { piece: Piece }): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const { palette } = piece.session;
  const origin = formatPieceOrigin(
    formatShortDate(getSessionDate(piece.session), today),
    piece.spotName,
  );

  return (
    <View>
      <View style={styles.titleRow}>
        <Text role="heading" variant="heading" numberOfLines={2} style={styles.text}>
          {formatPieceTitle(piece)}
        </Text>
        <PaletteStrip
          palette={palette}
          style={{ width: palette.length * SWATCH_WIDTH, height: 14 }}
        />
      </View>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {formatPieceMaterials(piece)}
      </Text>
      <Touchable
        aria-label={t("portfolio.openSession", { summary: origin })}
        onPress={() => router.navigate(`/sessions/${piece.sessionId}`)}
        style={styles.sessionLink}
      >
        <Text variant="captionLabel" color="accent" numberOfLines={1} style={styles.text}>
          {origin}
        </Text>
        <Icon icon={ChevronRight} size={14} color="accent" />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: { flexShrink: 1 },
  sessionLink: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    marginVertical: -SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
