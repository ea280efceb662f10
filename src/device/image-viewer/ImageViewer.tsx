import { StatusBar } from "expo-status-bar";
import { createContext, type ReactElement, useContext, useMemo, useState } from "react";
import ImageViewing from "react-native-image-viewing";
import type { ImageViewerProps } from "@/lib/services/native-view.types";
import { COLORS } from "@/theme/colors.constant";

const LONG_PRESS_DELAY_MS = 500;

// The library takes component types. Inline ones would remount the overlays on every render.
const HeaderContext = createContext<ReactElement | null>(null);
const FooterContext = createContext<ReactElement | null>(null);
const Header = (): ReactElement | null => useContext(HeaderContext);
const Footer = (): ReactElement | null => useContext(FooterContext);

export const ImageViewer = ({
  imageUris,
  initialIndex,
  onIndexChange,
  onLongPress,
  onClose,
  header,
  footer,
}: ImageViewerProps): ReactElement => {
  // The library remounts its modal when imageIndex changes.
  const [imageIndex] = useState(initialIndex);
  const images = useMemo(() => imageUris.map((uri) => ({ uri })), [imageUris]);

  return (
    <HeaderContext value={header}>
      <FooterContext value={footer}>
        <StatusBar style="light" />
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
          FooterComponent={Footer}
        />
      </FooterContext>
    </HeaderContext>
  );
};
