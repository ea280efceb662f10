import { type ReactElement, type ReactNode, useState } from "react";
import { type NativeScrollEvent, StyleSheet, useWindowDimensions } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { buildMove } from "@/domain/ordering/order-keys";
import type { Piece } from "@/domain/portfolio/piece";
import { movePiece } from "@/lib/database/repositories/portfolio-repository";
import { playHaptic } from "@/lib/haptics/play-haptic";
import { useGridMove } from "@/shared/hooks/useGridMove";
import { useToday } from "@/shared/hooks/useToday";
import { SCREEN_GUTTER, SPACING } from "@/theme/layout.constant";
import { DRAG_DELAY_MS, PieceTile } from "../piece-tile/PieceTile";
import { PieceViewer } from "../piece-viewer/PieceViewer";

const MIN_COLUMN_COUNT = 2;
const MIN_TABLET_COLUMN_WIDTH = 220;
const ROWS_PER_PAGE = 6;

type PieceGridProps = { pieces: Piece[]; footer: ReactNode };

/** react-native-sortables does not virtualize, so pieces are rendered in pages as the user scrolls. */
export const PieceGrid = ({ pieces, footer }: PieceGridProps): ReactElement => {
  const today = useToday();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const { gridKey, writeMove } = useGridMove(movePiece);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const [scrolledPageCount, setScrolledPageCount] = useState(0);
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(windowWidth / MIN_TABLET_COLUMN_WIDTH));
  // A row is at least as tall as a column is wide.
  const pageHeight = (ROWS_PER_PAGE * windowWidth) / columnCount;
  // Content shorter than the window cannot scroll, so it would never request another page.
  const pageCount = Math.max(scrolledPageCount, Math.ceil(windowHeight / pageHeight));
  const renderedPieces = pieces.slice(0, pageCount * ROWS_PER_PAGE * columnCount);

  const renderPagesAhead = ({ contentOffset, layoutMeasurement }: NativeScrollEvent): void => {
    const requiredHeight = contentOffset.y + 2 * layoutMeasurement.height;
    setScrolledPageCount(Math.max(pageCount, Math.ceil(requiredHeight / pageHeight)));
  };

  const movePieceToIndex = (photoId: string, toIndex: number): void =>
    writeMove(buildMove(pieces, photoId, toIndex));

  return (
    <>
      <Animated.ScrollView
        ref={scrollViewRef}
        onScroll={({ nativeEvent }) => renderPagesAhead(nativeEvent)}
        contentContainerStyle={styles.content}
      >
        <Sortable.Grid
          key={gridKey}
          data={renderedPieces}
          columns={columnCount}
          rowGap={SPACING.md}
          columnGap={SPACING.md}
          scrollableRef={scrollViewRef}
          dragActivationDelay={DRAG_DELAY_MS}
          itemEntering={null}
          onDragStart={() => playHaptic("impact")}
          onOrderChange={() => playHaptic("selection")}
          onDragEnd={({ key, fromIndex, toIndex }) =>
            toIndex !== fromIndex && movePieceToIndex(key, toIndex)
          }
          renderItem={({ item: piece, index }) => (
            <PieceTile
              piece={piece}
              index={index}
              pieceCount={pieces.length}
              today={today}
              onPress={() => setViewerIndex(index)}
              onMove={(toIndex) => movePieceToIndex(piece.id, toIndex)}
            />
          )}
        />
        {renderedPieces.length === pieces.length && footer}
      </Animated.ScrollView>
      {viewerIndex !== null && (
        <PieceViewer
          pieces={pieces}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: SPACING.xl,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});
