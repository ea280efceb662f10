import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/shared/ui/button/Button";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";

type GridFooterProps = { collectionId?: string; canReorder: boolean };

export const GridFooter = ({ collectionId, canReorder }: GridFooterProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <Button
        label={t("portfolio.addPieces")}
        icon={Plus}
        variant="secondary"
        size="compact"
        onPress={() =>
          router.navigate(
            collectionId ? `/portfolio/collections/${collectionId}` : "/portfolio/choose",
          )
        }
      />
      {canReorder && (
        <Text variant="caption" color="textSecondary" align="center">
          {t("portfolio.reorderHint")}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ footer: { alignItems: "center", gap: SPACING.sm } });
