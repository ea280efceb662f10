import type { LocalDate, Timestamp } from "@/domain/records/synced-record";
import { getLocalDate } from "@/domain/time/local-date";
import { formatDate, formatTime } from "@/lib/i18n/format-date";
import { i18n } from "@/lib/i18n/i18n";

export const formatLastBackup = (lastBackupAt: Timestamp | null, today: LocalDate): string => {
  if (lastBackupAt === null) {
    return i18n.t("backup.noBackup");
  }
  const date = getLocalDate(new Date(lastBackupAt));
  const time = formatTime(lastBackupAt);
  return date === today
    ? i18n.t("backup.lastBackupToday", { time })
    : i18n.t("backup.lastBackup", { date: formatDate(date, "dayMonthYear"), time });
};
