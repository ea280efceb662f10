import { Portal } from "@gorhom/portal";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useAndroidBack } from "@/shared/hooks/useAndroidBack";
import { ColorSchemeContext } from "@/theme/ColorSchemeContext";
import { useAppTheme } from "@/theme/hooks/useAppTheme";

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
  useAndroidBack(onDismiss);

  return (
    <Portal>
      <ColorSchemeContext value={colorScheme}>
        <View
          role="dialog"
          aria-modal
          aria-label={accessibilityLabel}
          onAccessibilityEscape={onDismiss}
          style={styles.layer}
        >
          <Pressable
            role="button"
            aria-label={t("common.dismiss")}
            onPress={onDismiss}
            style={[styles.layer, { backgroundColor: colors.backdrop }]}
          />
          {children}
        </View>
      </ColorSchemeContext>
    </Portal>
  );
};

const styles = StyleSheet.create({ layer: { position: "absolute", inset: 0, overflow: "hidden" } });
