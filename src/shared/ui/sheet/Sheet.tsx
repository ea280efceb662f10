import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { Keyboard, StyleSheet } from "react-native";
import Animated, { SlideOutDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { OVERLAY_ANIMATION_MS, Overlay } from "@/shared/ui/overlay/Overlay";
import { SheetBackground } from "@/shared/ui/sheet-background/SheetBackground";
import { SheetHandle } from "@/shared/ui/sheet-handle/SheetHandle";
import { Text } from "@/shared/ui/text/Text";
import { CONTENT_COLUMN, SPACING } from "@/theme/layout.constant";

type SheetProps = {
  title: string;
  /** Screen readers still get the title. */
  isTitleHidden?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** A modal bottom sheet, open while it is mounted. Text fields belong in a Dialog or a screen. */
export const Sheet = ({
  title,
  isTitleHidden = false,
  onClose,
  children,
}: SheetProps): ReactElement => {
  const insets = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay accessibilityLabel={title} onDismiss={onClose}>
      <Animated.View
        pointerEvents="box-none"
        exiting={SlideOutDown.duration(OVERLAY_ANIMATION_MS)}
        style={styles.layer}
      >
        <BottomSheet
          // The default makes the whole sheet one element, which hides its controls from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top + SPACING.xxxl}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetScrollView
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            {!isTitleHidden && (
              <Text role="heading" variant="heading">
                {title}
              </Text>
            )}
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  layer: { flex: 1 },
  content: { ...CONTENT_COLUMN, gap: SPACING.md, paddingTop: SPACING.xs },
});
