import clamp from "lodash/clamp";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import type { Point, Size } from "@/domain/photos/image-geometry";
import type { LocalPhoto } from "@/domain/records/photo";
import { PhotoImage } from "@/shared/components/photo-image/PhotoImage";
import { PIGMENTS } from "@/theme/colors.constant";

const ZOOM = 3;
const LENS_RADIUS = 44;
const RING_RADIUS = 56;
const MARKER_RADIUS = 8;
/** From the touch to the centre of the lens, which the finger must not cover. */
const LENS_OFFSET = 84;
/** How far the ring may extend above the photo, over the screen's header. */
const MAX_TOP_OVERFLOW = 100;

type MagnifierProps = {
  photo: LocalPhoto;
  /** The size at which the parent shows the photo. */
  photoSize: Size;
  /** Normalized. */
  point: Point;
  color: string | undefined;
};

export const Magnifier = ({ photo, photoSize, point, color }: MagnifierProps): ReactElement => {
  const x = point.x * photoSize.width;
  const y = point.y * photoSize.height;
  const ringPosition = {
    left: clamp(x, RING_RADIUS, photoSize.width - RING_RADIUS) - RING_RADIUS,
    top: Math.max(y - LENS_OFFSET - RING_RADIUS, -MAX_TOP_OVERFLOW),
  };
  const zoomedImageStyle = {
    width: photoSize.width * ZOOM,
    height: photoSize.height * ZOOM,
    transform: [{ translateX: LENS_RADIUS - x * ZOOM }, { translateY: LENS_RADIUS - y * ZOOM }],
  };

  return (
    <View aria-hidden testID="magnifier" style={styles.layer}>
      <View style={[styles.marker, { left: x - MARKER_RADIUS, top: y - MARKER_RADIUS }]} />
      <View style={[styles.ring, ringPosition, { backgroundColor: color ?? PIGMENTS.black }]}>
        <View style={styles.lens}>
          <PhotoImage photo={photo} size="full" style={zoomedImageStyle} />
        </View>
        <View style={styles.reticle} />
      </View>
    </View>
  );
};

// White with a dark outline shows on any part of a painting.
const OUTLINE = {
  position: "absolute",
  borderWidth: 2,
  borderColor: PIGMENTS.white,
  boxShadow: "0 0 0 1px rgba(0, 0, 0, 0.45)",
} as const;

const buildCircle = (radius: number): ViewStyle => ({
  width: 2 * radius,
  height: 2 * radius,
  borderRadius: radius,
});

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  marker: { ...OUTLINE, ...buildCircle(MARKER_RADIUS) },
  ring: { ...OUTLINE, ...buildCircle(RING_RADIUS), alignItems: "center", justifyContent: "center" },
  lens: { ...buildCircle(LENS_RADIUS), overflow: "hidden", backgroundColor: PIGMENTS.black },
  reticle: { ...OUTLINE, width: 10, height: 10 },
});
