import Clock from "lucide-react-native/icons/clock";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { BackupDetails } from "@/lib/sync/backup-details";
import type { BackupStatus } from "@/lib/sync/backup-status";
import { useToday } from "@/shared/hooks/useToday";
import { Card } from "@/shared/ui/card/Card";
import { Divider } from "@/shared/ui/divider/Divider";
import { Icon } from "@/shared/ui/icon/Icon";
import { ProgressBar } from "@/shared/ui/progress-bar/ProgressBar";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";
import { formatLastBackup } from "./format-last-backup";

const STATE_ICONS = {
  backedUp: { icon: CloudCheck, color: "success" },
  backingUp: { icon: CloudUpload, color: "accent" },
  restoring: { icon: CloudDownload, color: "accent" },
  waiting: { icon: Clock, color: "warning" },
  failed: { icon: CloudAlert, color: "error" },
} as const;

type BackupSummaryProps = { status: BackupStatus; details: BackupDetails };

export const BackupSummary = ({ status, details }: BackupSummaryProps): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const { photoCount, backedUpPhotoCount } = details;
  const photoProgress = t("backup.photoProgress", {
    count: photoCount,
    doneCount: backedUpPhotoCount,
  });

  return (
    <Card style={styles.card}>
      <View style={styles.headline}>
        <Icon {...STATE_ICONS[status.state]} size={40} />
        <View aria-live="polite" style={styles.state}>
          <Text role="heading" variant="heading">
            {t(`backup.states.${status.state}`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`backup.stateMessages.${status.state}`)}
          </Text>
        </View>
      </View>
      {photoCount > 0 && status.state !== "restoring" && (
        <View style={styles.progress}>
          <Text variant="captionLabel">{photoProgress}</Text>
          <ProgressBar
            progress={backedUpPhotoCount / photoCount}
            color={backedUpPhotoCount === photoCount ? "success" : "accent"}
            accessibilityLabel={photoProgress}
          />
        </View>
      )}
      <Divider />
      <Text variant="metadata" color="textSecondary">
        {formatLastBackup(status.lastBackupAt, today)}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  headline: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  state: { flex: 1, gap: SPACING.xs },
  progress: { gap: SPACING.sm },
});
