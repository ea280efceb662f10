import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";

export const FieldError = ({ message }: { message: string | undefined }): ReactElement | null => {
  // iOS ignores `aria-live`, so the message is announced explicitly.
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (message === undefined) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon icon={CircleAlert} size={16} color="error" />
      <Text variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  message: { flex: 1 },
});
