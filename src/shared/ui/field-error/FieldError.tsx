import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";

export const FieldError = ({ message }: { message: string | undefined }): ReactElement | null => {
  if (message === undefined) {
    return null;
  }
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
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
