import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { fitInside, type Size } from "@/domain/photos/image-geometry";

type FittedFrameProps = {
  /** Only the proportions matter. */
  contentSize: Size;
  children: (frameSize: Size) => ReactNode;
};

/**
 * Centres the largest frame of the content's shape in the available space. The frame has no
 * letterbox, so a position in it maps directly to a position in the content.
 */
export const FittedFrame = ({
  contentSize,
  children: renderContent,
}: FittedFrameProps): ReactElement => {
  const [bounds, setBounds] = useState<Size | null>(null);
  const frameSize = bounds && fitInside(contentSize, bounds);

  return (
    <View
      testID="fitted-frame"
      onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
      style={styles.bounds}
    >
      {frameSize && <View style={[styles.frame, frameSize]}>{renderContent(frameSize)}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  bounds: { flex: 1, alignItems: "center", justifyContent: "center" },
  frame: { position: "absolute" },
});
