import FolderArchive from "lucide-react-native/icons/folder-archive";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getLocalDate } from "@/domain/time/local-date";
import type { ArchiveLink } from "@/lib/api/generated/types.gen";
import { formatDate, formatTime } from "@/lib/i18n/format-date";
import { formatNumber } from "@/lib/i18n/format-number";
import { openExternalUrl } from "@/shared/navigation/open-external-url";
import { LinkRow } from "@/shared/ui/link-row/LinkRow";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { Text } from "@/shared/ui/text/Text";

const BYTES_PER_MEGABYTE = 1_000_000;

export const ArchiveLinks = ({ archives }: { archives: ArchiveLink[] }): ReactElement => {
  const { t } = useTranslation();
  const expiresAt = archives[0]?.expiresAt;

  if (expiresAt === undefined) {
    return <Text color="textSecondary">{t("profile.export.noPhotos")}</Text>;
  }
  return (
    <>
      <ListGroup>
        {archives.map(({ url, photoCount, byteCount }, index) => (
          <LinkRow
            key={url}
            icon={FolderArchive}
            label={
              archives.length === 1
                ? t("profile.export.downloadArchive")
                : t("profile.export.downloadArchivePart", {
                    partNumber: index + 1,
                    partCount: archives.length,
                  })
            }
            description={t("profile.export.archiveSize", {
              count: photoCount,
              megabytes: formatNumber(Math.ceil(byteCount / BYTES_PER_MEGABYTE)),
            })}
            onPress={() => openExternalUrl(url)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        {t("profile.export.linkExpiry", {
          date: formatDate(getLocalDate(new Date(expiresAt)), "dayMonth"),
          time: formatTime(expiresAt),
        })}
      </Text>
    </>
  );
};
