import Clock from "lucide-react-native/icons/clock";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { LocalPhoto } from "@/domain/records/photo";
import { useRetryUploads } from "@/lib/photos/transfer/useRetryUploads";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { SPACING } from "@/theme/layout.constant";

const STATES_BY_SEVERITY = ["failed", "uploading", "pending", "done"] as const;

const STATE_ICONS = {
  uploading: { icon: CloudUpload, color: "accent" },
  pending: { icon: Clock, color: "textSecondary" },
  done: { icon: CloudCheck, color: "success" },
} as const;

const ICON_SIZE = 16;

type UploadStatusProps = { photos: Pick<LocalPhoto, "id" | "uploadState">[] };

/** Shows the worst upload state among `photos`, or nothing when there is no photo. */
export const UploadStatus = ({ photos }: UploadStatusProps): ReactElement | null => {
  const { t } = useTranslation();
  const { mutate: retryUploads } = useRetryUploads();
  const worstState = STATES_BY_SEVERITY.find((state) =>
    photos.some(({ uploadState }) => uploadState === state),
  );

  if (worstState === undefined) {
    return null;
  }
  if (worstState === "failed") {
    return (
      <Touchable
        onPress={() => retryUploads(photos.map(({ id }) => id))}
        style={[styles.status, styles.retryButton]}
      >
        <Icon icon={RotateCw} size={ICON_SIZE} color="error" />
        <Text variant="caption" color="error" style={styles.label}>
          {t("backup.uploadStates.failed")}
        </Text>
      </Touchable>
    );
  }
  return (
    <View style={styles.status}>
      <Icon {...STATE_ICONS[worstState]} size={ICON_SIZE} />
      <Text variant="metadata" color="textSecondary" style={styles.label}>
        {t(`backup.uploadStates.${worstState}`)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  // The margin keeps the button one line high in the layout, with a full touch target.
  retryButton: { paddingVertical: SPACING.md, marginVertical: -SPACING.md },
  label: { flexShrink: 1 },
});
