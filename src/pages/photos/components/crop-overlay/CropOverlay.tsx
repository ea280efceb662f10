import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  type PanGesture,
  type PanGestureHandlerEventPayload,
} from "react-native-gesture-handler";
import { CROP_CORNERS, type CropBox, moveBox, moveCorner } from "@/domain/photos/crop";
import type { Point, Size } from "@/domain/photos/image-geometry";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { CropHandle } from "../crop-handle/CropHandle";

type CropOverlayProps = {
  /** The size at which the parent shows the photo. */
  size: Size;
  box: CropBox;
  /** Called when a drag ends. */
  onChange: (box: CropBox) => void;
};

/** The crop box over a photo. A corner resizes it, and its inside moves it. */
export const CropOverlay = ({ size, box, onChange }: CropOverlayProps): ReactElement => {
  const styles = useStyles(createStyles);
  const [draggedBox, setDraggedBox] = useState<CropBox | null>(null);
  const visibleBox = draggedBox ?? box;
  const insets = {
    left: visibleBox.left * size.width,
    top: visibleBox.top * size.height,
    right: (1 - visibleBox.right) * size.width,
    bottom: (1 - visibleBox.bottom) * size.height,
  };
  const maskWidths = {
    borderLeftWidth: insets.left,
    borderTopWidth: insets.top,
    borderRightWidth: insets.right,
    borderBottomWidth: insets.bottom,
  };

  const createDrag = (name: string, applyOffset: (offset: Point) => CropBox): PanGesture => {
    const getBox = ({ translationX, translationY }: PanGestureHandlerEventPayload): CropBox =>
      applyOffset({ x: translationX / size.width, y: translationY / size.height });
    return Gesture.Pan()
      .withTestId(`crop-${name}`)
      .runOnJS(true)
      .minDistance(0)
      .onUpdate((event) => setDraggedBox(getBox(event)))
      .onEnd((event) => onChange(getBox(event)))
      .onFinalize(() => setDraggedBox(null));
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[styles.mask, maskWidths]} />
      <GestureDetector gesture={createDrag("box", (offset) => moveBox(box, offset))}>
        <View style={[styles.box, insets]}>
          <View style={[styles.thirds, styles.middleColumn]} />
          <View style={[styles.thirds, styles.middleRow]} />
        </View>
      </GestureDetector>
      {CROP_CORNERS.map((corner) => (
        <CropHandle
          key={corner.name}
          corner={corner}
          box={visibleBox}
          gesture={createDrag(corner.name, (offset) => moveCorner(box, corner, offset))}
          onChange={onChange}
        />
      ))}
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    mask: { position: "absolute", inset: 0, borderColor: colors.backdrop },
    box: { position: "absolute", borderWidth: 1, borderColor: colors.onPhotoOverlay },
    thirds: { position: "absolute", borderColor: colors.onPhotoOverlay, opacity: 0.5 },
    middleColumn: {
      left: "33.3%",
      width: "33.4%",
      height: "100%",
      borderLeftWidth: 1,
      borderRightWidth: 1,
    },
    middleRow: {
      top: "33.3%",
      height: "33.4%",
      width: "100%",
      borderTopWidth: 1,
      borderBottomWidth: 1,
    },
  });
