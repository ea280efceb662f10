import { useIsFocused } from "expo-router";
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from "react";
import type { LocalPhoto } from "@/domain/records/photo";
import { useServices } from "@/lib/services/ServicesContext";
import { ViewerFooter } from "@/shared/components/viewer-footer/ViewerFooter";
import { ViewerHeader } from "@/shared/components/viewer-header/ViewerHeader";
import { ColorSchemeContext } from "@/theme/ColorSchemeContext";

/** The page of a photo that has no file on this device. The footer gives the reason. */
const TRANSPARENT_PIXEL_URI =
  "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAQAAAC1HAwCAAAAC0lEQVR42mNkYAAAAAYAAjCB0C8AAAAASUVORK5CYII=";

type PhotoViewerProps<T> = {
  photos: T[];
  initialIndex: number;
  onClose: () => void;
  /** One IconButton at the end of the header. */
  renderHeaderAction?: (photo: T) => ReactNode;
  /** Usually a ViewerToolbar. */
  renderFooter: (photo: T) => ReactNode;
};

/**
 * The full-screen viewer, open while it is mounted; a long press hides its controls. It is a native
 * modal, so it steps aside while another route is on top and returns at the same index.
 */
export const PhotoViewer = <T extends LocalPhoto>({
  photos,
  initialIndex,
  onClose,
  renderHeaderAction,
  renderFooter,
}: PhotoViewerProps<T>): ReactElement | null => {
  const { ImageViewer, files } = useServices();
  const isFocused = useIsFocused();
  const [index, setIndex] = useState(initialIndex);
  const [pagerKey, setPagerKey] = useState(0);
  const [hasControls, setHasControls] = useState(true);
  const photo = photos[index];
  const isEmpty = photos.length === 0;

  // The last page was removed, and the pager changes its index only by remounting.
  if (photo === undefined && !isEmpty) {
    setIndex(photos.length - 1);
    setPagerKey(pagerKey + 1);
  }

  const closeViewer = useEffectEvent(onClose);
  useEffect(() => {
    if (isEmpty) {
      closeViewer();
    }
  }, [isEmpty]);

  if (photo === undefined || !isFocused) {
    return null;
  }

  const imageUris = photos
    .map(({ filePath, thumbnailPath }) => filePath ?? thumbnailPath)
    .map((path) => (path === null ? TRANSPARENT_PIXEL_URI : files.getFileUri(path)));

  return (
    <ColorSchemeContext value="dark">
      <ImageViewer
        key={pagerKey}
        imageUris={imageUris}
        initialIndex={index}
        onIndexChange={setIndex}
        onLongPress={() => setHasControls((hadControls) => !hadControls)}
        onClose={onClose}
        header={
          hasControls ? (
            <ViewerHeader index={index} photoCount={photos.length} onClose={onClose}>
              {renderHeaderAction?.(photo)}
            </ViewerHeader>
          ) : null
        }
        footer={<ViewerFooter photo={photo}>{hasControls && renderFooter(photo)}</ViewerFooter>}
      />
    </ColorSchemeContext>
  );
};
