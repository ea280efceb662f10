import noop from "lodash/noop";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Piece } from "@/domain/portfolio/piece";
import type { LocalDate } from "@/domain/records/synced-record";
import { getSessionDate } from "@/domain/time/local-date";
import { formatShortDate } from "@/lib/i18n/format-date";
import { useMoveActions } from "@/shared/hooks/useMoveActions";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";
import { SPACING } from "@/theme/layout.constant";
import { formatPieceTitle } from "../../format-piece";
import { MountedArtwork } from "../mounted-artwork/MountedArtwork";

const MOUNT_ASPECT_RATIO = 1.08;
export const DRAG_DELAY_MS = 300;

type PieceTileProps = {
  piece: Piece;
  index: number;
  pieceCount: number;
  today: LocalDate;
  onPress: () => void;
  onMove: (toIndex: number) => void;
};

export const PieceTile = ({
  piece,
  index,
  pieceCount,
  today,
  onPress,
  onMove,
}: PieceTileProps): ReactElement => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const moveActions = useMoveActions(index, pieceCount, onMove);
  const title = formatPieceTitle(piece);
  const date = formatShortDate(getSessionDate(piece.session), today);
  const medium = t(`common.media.${piece.session.medium}`);

  return (
    <Touchable
      aria-label={t("portfolio.pieceLabel", { title, date, medium })}
      {...moveActions}
      onPress={onPress}
      // A long-press handler suppresses onPress, so dropping a piece does not open it.
      onLongPress={noop}
      delayLongPress={DRAG_DELAY_MS}
    >
      <MountedArtwork photo={piece} mountAspectRatio={MOUNT_ASPECT_RATIO} />
      <Text variant="captionLabel" numberOfLines={isLargeText ? 2 : 1} style={styles.title}>
        {title}
      </Text>
      <Text variant="metadata" color="textSecondary" style={styles.metadata}>
        {[date, medium].join(isLargeText ? "\n" : " · ")}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  title: { marginTop: SPACING.xs },
  // Keeps "22 Dec 2026 · Watercolour" on one line on most phones.
  metadata: { letterSpacing: -0.5 },
});
