import { router } from "expo-router";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useBackupStatus } from "@/lib/sync/useBackupStatus";
import { Banner } from "@/shared/ui/banner/Banner";

/** Shows only when the backup needs the user; one that resumes automatically stays silent. */
export const BackupNotice = (): ReactElement | null => {
  const { t } = useTranslation();
  const backupStatus = useBackupStatus();

  if (backupStatus?.state !== "failed" && backupStatus?.syncFailure !== "storage") {
    return null;
  }
  return (
    <Banner
      icon={CloudAlert}
      title={t("home.backupFailed.title")}
      action={{ label: t("home.backupFailed.action"), onPress: () => router.navigate("/backup") }}
    />
  );
};
