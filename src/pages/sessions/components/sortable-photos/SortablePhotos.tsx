import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import Sortable, { type SortableGridRenderItem } from "react-native-sortables";
import { buildMove } from "@/domain/ordering/order-keys";
import type { LocalPhoto } from "@/domain/records/photo";
import { moveSessionPhoto } from "@/lib/database/repositories/photo-repository";
import { playHaptic } from "@/lib/haptics/play-haptic";
import { useGridMove } from "@/shared/hooks/useGridMove";
import { MIN_TOUCH_TARGET, SPACING } from "@/theme/layout.constant";
import type { PhotosAddedHandler } from "../../hooks/useAddPhotos";
import { AddPhotoButton } from "../add-photo-button/AddPhotoButton";
import { PhotoTile } from "../photo-tile/PhotoTile";
import { SessionPhotoViewer } from "../session-photo-viewer/SessionPhotoViewer";
import { StarButton } from "../star-button/StarButton";

const COLUMN_COUNT = 3;
const ADD_BUTTON_KEY = "addButton";

type GridItem = LocalPhoto | typeof ADD_BUTTON_KEY;

type SortablePhotosProps = {
  sessionId: string;
  photos: LocalPhoto[];
  aspectRatio: number;
  hasStars: boolean;
  getLabel: (photo: LocalPhoto) => string;
  onPhotosAdded?: PhotosAddedHandler;
};

/** Tiles that open the viewer when tapped and move when held, followed by the add button. */
export const SortablePhotos = ({
  sessionId,
  photos,
  aspectRatio,
  hasStars,
  getLabel,
  onPhotosAdded,
}: SortablePhotosProps): ReactElement => {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const { gridKey, writeMove } = useGridMove((db, move) => moveSessionPhoto(db, sessionId, move));
  const addButtonProps = { sessionId, photoCount: photos.length, onPhotosAdded };
  const isLastRowFull = photos.length % COLUMN_COUNT === 0;

  const movePhoto = (photoId: string, toIndex: number): void =>
    writeMove(buildMove(photos, photoId, toIndex));

  const renderItem: SortableGridRenderItem<GridItem> = ({ item, index }) =>
    item === ADD_BUTTON_KEY ? (
      <Sortable.Handle mode="fixed-order">
        <AddPhotoButton {...addButtonProps} style={{ aspectRatio }} />
      </Sortable.Handle>
    ) : (
      <>
        <Sortable.Handle>
          <PhotoTile
            photo={item}
            index={index}
            photoCount={photos.length}
            label={getLabel(item)}
            aspectRatio={aspectRatio}
            onPress={() => setViewerIndex(index)}
            onMove={(toIndex) => movePhoto(item.id, toIndex)}
          />
        </Sortable.Handle>
        {hasStars && <StarButton photo={item} />}
      </>
    );

  return (
    <>
      <Sortable.Grid<GridItem>
        key={gridKey}
        customHandle
        data={isLastRowFull ? photos : [...photos, ADD_BUTTON_KEY]}
        renderItem={renderItem}
        columns={COLUMN_COUNT}
        rowGap={SPACING.sm}
        columnGap={SPACING.sm}
        sortEnabled={photos.length > 1}
        onDragStart={() => playHaptic("impact")}
        onDragEnd={({ key, fromIndex, toIndex }) => {
          if (toIndex !== fromIndex) {
            movePhoto(key, toIndex);
          }
        }}
      />
      {isLastRowFull && <AddPhotoButton {...addButtonProps} style={styles.addRow} />}
      {viewerIndex !== null && (
        <SessionPhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ addRow: { flexDirection: "row", minHeight: MIN_TOUCH_TARGET } });
