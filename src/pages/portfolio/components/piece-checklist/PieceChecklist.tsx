import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import type { Piece } from "@/domain/portfolio/piece";
import { playHaptic } from "@/lib/haptics/play-haptic";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { Button } from "@/shared/ui/button/Button";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { SPACING } from "@/theme/layout.constant";
import { PieceCheckbox } from "../piece-checkbox/PieceCheckbox";

const MIN_COLUMN_COUNT = 3;
const MIN_TABLET_COLUMN_WIDTH = 150;

type PieceChecklistProps = {
  pieces: Piece[];
  isChecked: (piece: Piece) => boolean;
  onToggle: (piece: Piece) => void;
  onEndReached?: () => void;
};

export const PieceChecklist = ({
  pieces,
  isChecked,
  onToggle,
  onEndReached,
}: PieceChecklistProps): ReactElement => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();

  const togglePiece = (piece: Piece): void => {
    playHaptic("selection");
    onToggle(piece);
  };

  return (
    <>
      <FlashList
        data={pieces}
        keyExtractor={(piece) => piece.id}
        numColumns={Math.max(MIN_COLUMN_COUNT, Math.floor(width / MIN_TABLET_COLUMN_WIDTH))}
        renderItem={({ item: piece }) => (
          <PieceCheckbox
            piece={piece}
            isChecked={isChecked(piece)}
            onPress={() => togglePiece(piece)}
          />
        )}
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
});
