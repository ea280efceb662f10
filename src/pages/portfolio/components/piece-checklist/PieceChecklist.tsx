import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import type { Piece } from "@/domain/portfolio/piece";
import { playHaptic } from "@/lib/haptics/play-haptic";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { Button } from "@/shared/ui/button/Button";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { Text } from "@/shared/ui/text/Text";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";
import { SPACING } from "@/theme/layout.constant";
import { PieceCheckbox } from "../piece-checkbox/PieceCheckbox";

const MIN_COLUMN_COUNT = 3;
const MIN_LARGE_TEXT_COLUMN_COUNT = 2;
const MIN_TABLET_COLUMN_WIDTH = 150;

type PieceChecklistProps = {
  hint: string;
  pieces: Piece[];
  isChecked: (piece: Piece) => boolean;
  onToggle: (piece: Piece) => void;
  onEndReached?: () => void;
};

export const PieceChecklist = ({
  hint,
  pieces,
  isChecked,
  onToggle,
  onEndReached,
}: PieceChecklistProps): ReactElement => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const minColumnCount = useIsLargeText() ? MIN_LARGE_TEXT_COLUMN_COUNT : MIN_COLUMN_COUNT;

  const togglePiece = (piece: Piece): void => {
    playHaptic("selection");
    onToggle(piece);
  };

  return (
    <>
      <FlashList
        data={pieces}
        keyExtractor={(piece) => piece.id}
        numColumns={Math.max(minColumnCount, Math.floor(width / MIN_TABLET_COLUMN_WIDTH))}
        renderItem={({ item: piece }) => (
          <PieceCheckbox
            piece={piece}
            isChecked={isChecked(piece)}
            onPress={() => togglePiece(piece)}
          />
        )}
        ListHeaderComponent={
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            {hint}
          </Text>
        }
        onEndReached={onEndReached}
        contentContainerStyle={styles.content}
      />
      <ScreenFooter>
        <Button label={t("common.done")} onPress={navigateBack} />
      </ScreenFooter>
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  hint: { padding: SPACING.xs, paddingBottom: SPACING.sm },
});
