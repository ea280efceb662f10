import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatNumber } from "@/lib/i18n/format-number";
import type { BackupDetails } from "@/lib/sync/backup-details";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { Section } from "@/shared/ui/section/Section";
import { UploadRow } from "../upload-row/UploadRow";

export const WaitingSection = ({ details }: { details: BackupDetails }): ReactElement => {
  const { t } = useTranslation();
  return (
    <Section title={t("backup.waitingSection")}>
      <ListGroup>
        {details.waitingCounts.map(({ recordType, recordCount }) => (
          <ListRow
            key={recordType}
            label={t(`backup.recordGroups.${recordType}`)}
            value={formatNumber(recordCount)}
          />
        ))}
        {details.waitingUploads.map(({ upload, session }) => (
          <UploadRow key={upload.id} upload={upload} session={session} />
        ))}
      </ListGroup>
    </Section>
  );
};
