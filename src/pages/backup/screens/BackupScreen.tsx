import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useBackUpNow } from "@/lib/sync/useBackUpNow";
import { useBackupStatus } from "@/lib/sync/useBackupStatus";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { Button } from "@/shared/ui/button/Button";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { BackupGuide } from "../components/backup-guide/BackupGuide";
import { BackupSummary } from "../components/backup-summary/BackupSummary";
import { FailedSection } from "../components/failed-section/FailedSection";
import { SyncFailureBanner } from "../components/sync-failure-banner/SyncFailureBanner";
import { WaitingSection } from "../components/waiting-section/WaitingSection";
import { useBackupDetailsQuery } from "../hooks/useBackupDetailsQuery";

const SKELETON = (
  <>
    <Skeleton height={190} />
    <Skeleton height={240} />
  </>
);

export const BackupScreen = (): ReactElement => {
  const { t } = useTranslation();
  const status = useBackupStatus();
  const detailsQuery = useBackupDetailsQuery();
  const { mutate: backUpNow, isPending } = useBackUpNow();

  return (
    <Screen>
      <ScreenHeader title={t("backup.title")} />
      <ScreenScroll>
        {status?.syncFailure && <SyncFailureBanner failure={status.syncFailure} />}
        <QueryContent query={detailsQuery} skeleton={SKELETON}>
          {(details) =>
            status === undefined ? (
              SKELETON
            ) : (
              <>
                <BackupSummary status={status} details={details} />
                {status.failedCount > 0 && (
                  <FailedSection failedCount={status.failedCount} details={details} />
                )}
                {details.waitingCounts.length > 0 && <WaitingSection details={details} />}
                <BackupGuide />
              </>
            )
          }
        </QueryContent>
      </ScreenScroll>
      <ScreenFooter>
        <Button
          label={t("backup.backUpNow")}
          icon={CloudUpload}
          isLoading={isPending}
          isDisabled={status?.syncFailure === "offline"}
          onPress={backUpNow}
        />
      </ScreenFooter>
    </Screen>
  );
};
