import HardDrive from "lucide-react-native/icons/hard-drive";
import ServerOff from "lucide-react-native/icons/server-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SyncFailure } from "@/lib/sync/backup-status";
import { OfflineBanner } from "@/shared/components/offline-banner/OfflineBanner";
import { Banner } from "@/shared/ui/banner/Banner";

const FAILURE_ICONS = { server: ServerOff, storage: HardDrive };

export const SyncFailureBanner = ({ failure }: { failure: SyncFailure }): ReactElement => {
  const { t } = useTranslation();
  return failure === "offline" ? (
    <OfflineBanner message={t("backup.offlineMessage")} />
  ) : (
    <Banner
      icon={FAILURE_ICONS[failure]}
      title={t(`backup.syncFailures.${failure}.title`)}
      message={t(`backup.syncFailures.${failure}.message`)}
    />
  );
};
