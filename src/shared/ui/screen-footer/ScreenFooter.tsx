import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { CONTENT_COLUMN, SPACING } from "@/theme/layout.constant";

/** Holds a screen's main action above the bottom inset, or above the keyboard while it is open. */
export const ScreenFooter = ({ children }: { children: ReactNode }): ReactElement => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.footer, { paddingBottom: insets.bottom }]}
    >
      <View style={styles.content}>{children}</View>
    </KeyboardStickyView>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    footer: {
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.background,
    },
    content: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingVertical: SPACING.md },
  });
