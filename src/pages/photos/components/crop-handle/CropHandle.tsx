import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { GestureDetector, type PanGesture } from "react-native-gesture-handler";
import { type CropBox, type CropCorner, moveCorner } from "@/domain/photos/crop";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";

const TOUCH_SIZE = 56;
const BRACKET_SIZE = 24;
const BRACKET_WIDTH = 4;
/** How far one screen-reader adjustment moves a corner, as a fraction of the photo. */
const ADJUSTMENT_STEP = 0.05;

type CropHandleProps = {
  corner: CropCorner;
  box: CropBox;
  gesture: PanGesture;
  onChange: (box: CropBox) => void;
};

export const CropHandle = ({ corner, box, gesture, onChange }: CropHandleProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const xPercent = box[corner.xEdge] * 100;
  const yPercent = box[corner.yEdge] * 100;

  const adjustCorner = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const inward = nativeEvent.actionName === "increment" ? ADJUSTMENT_STEP : -ADJUSTMENT_STEP;
    const x = corner.xEdge === "left" ? inward : -inward;
    const y = corner.yEdge === "top" ? inward : -inward;
    onChange(moveCorner(box, corner, { x, y }));
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t(`photos.crop.corners.${corner.name}`)}
        aria-valuenow={Math.round(xPercent)}
        aria-valuetext={t("photos.crop.cornerPosition", {
          x: Math.round(xPercent),
          y: Math.round(yPercent),
        })}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={adjustCorner}
        style={[styles.handle, { left: `${xPercent}%`, top: `${yPercent}%` }]}
      >
        <View style={[styles.bracket, styles[corner.name]]} />
      </View>
    </GestureDetector>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    handle: {
      position: "absolute",
      width: TOUCH_SIZE,
      height: TOUCH_SIZE,
      margin: -TOUCH_SIZE / 2,
    },
    bracket: {
      position: "absolute",
      width: BRACKET_SIZE,
      height: BRACKET_SIZE,
      margin: TOUCH_SIZE / 2 - BRACKET_WIDTH,
      borderColor: colors.accent,
    },
    topLeft: { top: 0, left: 0, borderTopWidth: BRACKET_WIDTH, borderLeftWidth: BRACKET_WIDTH },
    topRight: { top: 0, right: 0, borderTopWidth: BRACKET_WIDTH, borderRightWidth: BRACKET_WIDTH },
    bottomLeft: {
      bottom: 0,
      left: 0,
      borderBottomWidth: BRACKET_WIDTH,
      borderLeftWidth: BRACKET_WIDTH,
    },
    bottomRight: {
      bottom: 0,
      right: 0,
      borderBottomWidth: BRACKET_WIDTH,
      borderRightWidth: BRACKET_WIDTH,
    },
  });
