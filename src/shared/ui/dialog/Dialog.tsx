import { type ReactElement, type ReactNode, useEffect } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Overlay } from "@/shared/ui/overlay/Overlay";
import { Text } from "@/shared/ui/text/Text";
import { hideToast } from "@/shared/ui/toast-host/toast-store";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { RADIUS, SPACING } from "@/theme/layout.constant";

type DialogProps = { title: string; onClose: () => void; children: ReactNode };

/** A centered dialog that stays above the keyboard, open while it is mounted. */
export const Dialog = ({ title, onClose, children }: DialogProps): ReactElement => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  // On a short screen, an earlier toast would cover the dialog's buttons.
  useEffect(() => hideToast(), []);

  return (
    <Overlay accessibilityLabel={title} onDismiss={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top }]}
      >
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={styles.panel}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    container: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: SPACING.xl,
    },
    panel: {
      flexGrow: 0,
      width: "100%",
      maxWidth: 400,
      marginVertical: SPACING.lg,
      borderRadius: RADIUS.sheet,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.background,
    },
    content: { gap: SPACING.md, padding: SPACING.xl },
  });
