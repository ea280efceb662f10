import { type ReactElement, useState } from "react";
import { Modal, Pressable } from "react-native";
import type { ImageViewerProps } from "@/lib/services/native-view.types";

/** Each gesture is a labelled control. The accessibility value of "Viewer image" is its URI. */
export const FakeImageViewer = ({
  imageUris,
  initialIndex,
  onIndexChange,
  onLongPress,
  onClose,
  header,
}: ImageViewerProps): ReactElement => {
  const [index, setIndex] = useState(initialIndex);

  const showImage = (nextIndex: number): void => {
    if (nextIndex >= 0 && nextIndex < imageUris.length) {
      setIndex(nextIndex);
      onIndexChange(nextIndex);
    }
  };

  return (
    <Modal onRequestClose={onClose}>
      {header}
      <Pressable
        aria-label="Viewer image"
        aria-valuetext={imageUris[index]}
        onLongPress={onLongPress}
      />
      <Pressable aria-label="Swipe to previous image" onPress={() => showImage(index - 1)} />
      <Pressable aria-label="Swipe to next image" onPress={() => showImage(index + 1)} />
      <Pressable aria-label="Swipe to close" onPress={onClose} />
    </Modal>
  );
};
