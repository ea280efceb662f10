import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { normalizePoint, type Point, type Size } from "@/domain/photos/image-geometry";
import type { LocalPhoto } from "@/domain/records/photo";
import { PhotoImage } from "@/shared/components/photo-image/PhotoImage";
import { useColorSampler } from "../../hooks/useColorSampler";
import { Magnifier } from "../magnifier/Magnifier";

// A finger that rests without moving starts no pan, so it counts as a tap however long it rests.
const MAX_TAP_DURATION_MS = 60_000;

type EyedropperProps = { photo: LocalPhoto; size: Size; onPick: (color: string) => void };

/** Picks the colour under the finger when it lifts. Lifting outside the photo picks nothing. */
export const Eyedropper = ({ photo, size, onPick }: EyedropperProps): ReactElement => {
  const { t } = useTranslation();
  const { getPreviewColor, pickColor } = useColorSampler(photo, onPick);
  const [point, setPoint] = useState<Point | null>(null);

  const trackTouch = (touch: Point): void => setPoint(normalizePoint(touch, size));

  const endTouch = (touch: Point, isCompleted: boolean): void => {
    const endPoint = normalizePoint(touch, size);
    if (isCompleted && endPoint !== null) {
      pickColor(endPoint);
    }
  };

  const pan = Gesture.Pan()
    .withTestId("eyedropper-pan")
    .runOnJS(true)
    .minDistance(1)
    .onBegin(trackTouch)
    .onUpdate(trackTouch)
    .onEnd(endTouch)
    .onFinalize(() => setPoint(null));
  const tap = Gesture.Tap().runOnJS(true).maxDuration(MAX_TAP_DURATION_MS).onEnd(endTouch);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View collapsable={false}>
        <PhotoImage
          photo={photo}
          size="full"
          accessibilityLabel={t("palette.eyedropper")}
          style={size}
        />
        {point && (
          <Magnifier photo={photo} photoSize={size} point={point} color={getPreviewColor(point)} />
        )}
      </View>
    </GestureDetector>
  );
};
