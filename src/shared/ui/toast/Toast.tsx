import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { LabeledAction } from "@/shared/ui/action.types";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { Text } from "@/shared/ui/text/Text";
import { ColorSchemeContext } from "@/theme/ColorSchemeContext";
import { useAppTheme } from "@/theme/hooks/useAppTheme";
import { RADIUS, SPACING } from "@/theme/layout.constant";

export type ToastContent = { message: string; action?: LabeledAction };

type ToastProps = ToastContent & { onDismiss: () => void };

export const Toast = ({ message, action, onDismiss }: ToastProps): ReactElement => {
  const { colors, colorScheme } = useAppTheme();
  const invertedScheme = colorScheme === "dark" ? "light" : "dark";

  return (
    <ColorSchemeContext value={invertedScheme}>
      <View
        style={[styles.toast, { backgroundColor: colors.textPrimary, borderColor: colors.outline }]}
      >
        <Text variant="caption" style={styles.message}>
          {message}
        </Text>
        {action && (
          <LinkButton
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </View>
    </ColorSchemeContext>
  );
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: 14 },
});
