import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toast } from "@/shared/ui/toast/Toast";
import { CONTENT_COLUMN } from "@/theme/layout.constant";
import { hideToast, useToastState } from "./toast-store";

const TOAST_DURATION_MS = 5000;
// Clears the floating button above the tab bar, and a ScreenFooter of two rows.
const BOTTOM_OFFSET = 144;

export const ToastHost = (): ReactElement | null => {
  const insets = useSafeAreaInsets();
  const { content } = useToastState();

  useEffect(() => {
    if (content === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(content.message);
    const timeout = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [content]);

  // A toast must not outlive the account that showed it.
  useEffect(() => hideToast, []);

  if (content === null) {
    return null;
  }
  return (
    <KeyboardStickyView style={[styles.layer, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View style={CONTENT_COLUMN}>
        <Toast {...content} onDismiss={hideToast} />
      </View>
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  layer: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
});
