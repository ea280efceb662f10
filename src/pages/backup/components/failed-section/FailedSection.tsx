import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { BackupDetails } from "@/lib/sync/backup-details";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { ListRow } from "@/shared/ui/list-row/ListRow";
import { Section } from "@/shared/ui/section/Section";
import { RejectedRecordRow } from "../rejected-record-row/RejectedRecordRow";
import { UploadRow } from "../upload-row/UploadRow";

type FailedSectionProps = { failedCount: number; details: BackupDetails };

export const FailedSection = ({ failedCount, details }: FailedSectionProps): ReactElement => {
  const { t } = useTranslation();
  const { failedUploads, rejections } = details;
  const unlistedCount = failedCount - failedUploads.length - rejections.length;

  return (
    <Section title={t("backup.failedSection")}>
      <ListGroup>
        {failedUploads.map(({ upload, session }) => (
          <UploadRow key={upload.id} upload={upload} session={session} />
        ))}
        {rejections.map((rejection) => (
          <RejectedRecordRow
            key={`${rejection.recordType}/${rejection.id}`}
            rejection={rejection}
          />
        ))}
        {unlistedCount > 0 && (
          <ListRow label={t("backup.unlistedFailures", { count: unlistedCount })} />
        )}
      </ListGroup>
    </Section>
  );
};
