import type { ReactElement } from "react";
import { type ScrollViewProps, StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_COLUMN, SPACING } from "@/theme/layout.constant";

// Leaves room above the keyboard for a ScreenFooter and for the focused field's error.
const KEYBOARD_CLEARANCE = 124;

type ScreenScrollProps = Pick<
  ScrollViewProps,
  "children" | "contentContainerStyle" | "refreshControl" | "scrollEnabled"
>;

/** The scrolling content of a screen: gutters, a gap between children, and keyboard avoidance. */
export const ScreenScroll = ({
  contentContainerStyle,
  ...scrollProps
}: ScreenScrollProps): ReactElement => {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      // Lets a hardware keyboard scroll content that has no control to focus.
      tabIndex={0}
      {...scrollProps}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + SPACING.lg },
        contentContainerStyle,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.xs },
});
