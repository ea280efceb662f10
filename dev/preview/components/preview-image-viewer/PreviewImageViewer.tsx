import "yet-another-react-lightbox/styles.css";
import { type ReactElement, useMemo, useState } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import Lightbox from "yet-another-react-lightbox";
import Inline from "yet-another-react-lightbox/plugins/inline";
import Zoom from "yet-another-react-lightbox/plugins/zoom";
import type { ImageViewerProps } from "@/lib/services/native-view.types";
import { COLORS } from "@/theme/colors.constant";

const renderNothing = (): null => null;

/** Drag or press an arrow key to page, and double-click or pinch to zoom. */
export const PreviewImageViewer = ({
  imageUris,
  initialIndex,
  onIndexChange,
  onLongPress,
  onClose,
  header,
}: ImageViewerProps): ReactElement => {
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const slides = useMemo(() => imageUris.map((src) => ({ src })), [imageUris]);

  const showImage = (nextIndex: number): void => {
    if (nextIndex !== index) {
      setIndex(nextIndex);
      onIndexChange(nextIndex);
    }
  };

  return (
    <Modal aria-label="Zoom viewer" animationType="fade" onRequestClose={onClose}>
      <Pressable tabIndex={-1} onLongPress={onLongPress} style={styles.pager}>
        <Lightbox
          plugins={[Inline, Zoom]}
          slides={slides}
          index={index}
          carousel={{ finite: true, padding: 0, spacing: 0, preload: 1 }}
          controller={{ focus: true }}
          zoom={{ maxZoomPixelRatio: window.devicePixelRatio }}
          render={{
            buttonPrev: renderNothing,
            buttonNext: renderNothing,
            buttonZoom: renderNothing,
          }}
          on={{ view: (view) => showImage(view.index), zoom: ({ zoom }) => setIsZoomed(zoom > 1) }}
          styles={{ container: { backgroundColor: COLORS.dark.background } }}
        />
      </Pressable>
      <View style={[styles.header, isZoomed && styles.hidden]}>{header}</View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  pager: { flex: 1 },
  header: { position: "absolute", top: 0, width: "100%" },
  hidden: { display: "none" },
});
