import { Portal } from "@gorhom/portal";
import { type ReactElement, type ReactNode, useId } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useAndroidBack } from "@/shared/hooks/useAndroidBack";
import { ColorSchemeContext } from "@/theme/ColorSchemeContext";
import { useAppTheme } from "@/theme/hooks/useAppTheme";
import { useLayerImportance, useOverlayRegistration } from "./overlay-stack";

export const OVERLAY_ANIMATION_MS = 200;

type OverlayProps = {
  accessibilityLabel: string;
  /** Called for a press on the backdrop, Android back and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
};

/**
 * A modal layer above the navigator. It is a portal rather than a native modal because iOS cannot
 * present a picker or the share sheet while a native modal is closing. `children` get the theme and
 * the account's contexts, but no context that the calling screen provides.
 */
export const Overlay = ({
  accessibilityLabel,
  onDismiss,
  children,
}: OverlayProps): ReactElement => {
  const { t } = useTranslation();
  const { colors, colorScheme } = useAppTheme();
  const overlayId = useId();
  const importance = useLayerImportance(overlayId);
  useOverlayRegistration(overlayId);
  useAndroidBack(onDismiss);

  return (
    <Portal>
      {/* The portal host has no keys, so one overlay would inherit the state of another. */}
      <ColorSchemeContext key={overlayId} value={colorScheme}>
        <Animated.View
          role="dialog"
          aria-modal={importance === "auto"}
          aria-label={accessibilityLabel}
          onAccessibilityEscape={onDismiss}
          importantForAccessibility={importance}
          exiting={FadeOut.duration(OVERLAY_ANIMATION_MS)}
          style={styles.layer}
        >
          <Animated.View
            entering={FadeIn.duration(OVERLAY_ANIMATION_MS)}
            style={[styles.layer, { backgroundColor: colors.backdrop }]}
          />
          <Pressable
            role="button"
            aria-label={t("common.dismiss")}
            onPress={onDismiss}
            style={styles.layer}
          />
          {children}
        </Animated.View>
      </ColorSchemeContext>
    </Portal>
  );
};

const styles = StyleSheet.create({ layer: { position: "absolute", inset: 0, overflow: "hidden" } });
