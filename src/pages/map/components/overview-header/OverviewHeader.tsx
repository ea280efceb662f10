import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { SPACING } from "@/theme/layout.constant";

type OverviewHeaderProps = { onClose: () => void; children: ReactNode };

export const OverviewHeader = ({ onClose, children }: OverviewHeaderProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <View style={styles.title}>{children}</View>
      <IconButton icon={X} accessibilityLabel={t("common.close")} onPress={onClose} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: "row", marginRight: -SPACING.sm },
  title: { flex: 1, justifyContent: "center" },
});
