import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Photo } from "@/domain/records/photo";
import { deletePhoto } from "@/lib/database/repositories/photo-repository";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import { Button } from "@/shared/ui/button/Button";
import { Text } from "@/shared/ui/text/Text";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { CONTENT_COLUMN, RADIUS, SPACING } from "@/theme/layout.constant";

type DeletePhotoPromptProps = { photo: Photo; onCancel: () => void };

/** Asks in the viewer's footer, with the photo in sight: the viewer would cover a Dialog. */
export const DeletePhotoPrompt = ({ photo, onCancel }: DeletePhotoPromptProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const deletion = useLocalMutation(deletePhoto);
  const title = t("photos.delete.title");

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + SPACING.lg }]}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="textSecondary">
        {photo.inPortfolio ? t("photos.delete.starredMessage") : t("photos.delete.message")}
      </Text>
      <View style={styles.buttons}>
        <Button
          label={t("common.cancel")}
          variant="secondary"
          onPress={onCancel}
          style={styles.button}
        />
        <Button
          label={t("common.delete")}
          variant="danger"
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate(photo.id)}
          style={styles.button}
        />
      </View>
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    panel: {
      ...CONTENT_COLUMN,
      gap: SPACING.sm,
      paddingTop: SPACING.xl,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
    buttons: { flexDirection: "row", gap: SPACING.md, marginTop: SPACING.sm },
    button: { flex: 1 },
  });
