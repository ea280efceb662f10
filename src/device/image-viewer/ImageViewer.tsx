import { createContext, type ReactElement, useContext, useMemo, useState } from "react";
import ImageViewing from "react-native-image-viewing";
import type { ImageViewerProps } from "@/lib/services/native-view.types";
import { COLORS } from "@/theme/colors.constant";

const LONG_PRESS_DELAY_MS = 500;

// The library takes a component type. An inline one would remount the header on every render.
const HeaderContext = createContext<ReactElement | null>(null);
const Header = (): ReactElement | null => useContext(HeaderContext);

export const ImageViewer = ({
  imageUris,
  initialIndex,
  onIndexChange,
  onLongPress,
  onClose,
  header,
}: ImageViewerProps): ReactElement => {
  // The library remounts its modal when imageIndex changes.
  const [imageIndex] = useState(initialIndex);
  const images = useMemo(() => imageUris.map((uri) => ({ uri })), [imageUris]);

  return (
    <HeaderContext value={header}>
      <ImageViewing
        visible
        images={images}
        imageIndex={imageIndex}
        keyExtractor={(_, index) => `${index}:${imageUris[index]}`}
        backgroundColor={COLORS.dark.background}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onImageIndexChange={onIndexChange}
        onLongPress={onLongPress}
        onRequestClose={onClose}
        HeaderComponent={Header}
      />
    </HeaderContext>
  );
};
