import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getLocalDate } from "@/domain/time/local-date";
import { useServices } from "@/lib/services/ServicesContext";
import { Banner } from "@/shared/ui/banner/Banner";
import { LinkRow } from "@/shared/ui/link-row/LinkRow";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { Section } from "@/shared/ui/section/Section";
import { showToast } from "@/shared/ui/toast-host/toast-store";
import type { ExportResult } from "../../hooks/useExportMutation";
import { ArchiveLinks } from "../archive-links/ArchiveLinks";

export const ExportDownloads = ({ accountExport, missingCount }: ExportResult): ReactElement => {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const fileName = `pochade-${getLocalDate(new Date(accountExport.exportedAt))}.json`;

  const shareRecords = (): Promise<void> =>
    sharing
      .shareTextAsFile(JSON.stringify(accountExport, null, 2), {
        fileName,
        mimeType: "application/json",
      })
      .catch(() => showToast({ message: t("profile.export.shareFailed") }));

  return (
    <>
      {missingCount === 0 ? (
        <Banner icon={CircleCheck} tone="success" title={t("profile.export.ready")} />
      ) : (
        <Banner
          icon={CloudAlert}
          title={t("profile.export.incomplete", { count: missingCount })}
          message={t("profile.export.incompleteMessage")}
          action={{
            label: t("profile.export.viewBackup"),
            onPress: () => router.navigate("/backup"),
          }}
        />
      )}
      <Section title={t("profile.export.records")}>
        <ListGroup>
          <LinkRow
            icon={Share}
            label={t("profile.export.shareRecords")}
            description={fileName}
            onPress={shareRecords}
          />
        </ListGroup>
      </Section>
      <Section title={t("profile.export.photos")}>
        <ArchiveLinks archives={accountExport.archives} />
      </Section>
    </>
  );
};
