import { type LocalQuery, useLocalQuery } from "@/lib/queries/local-query";
import { type BackupDetails, readBackupDetails } from "@/lib/sync/backup-details";
import { RECORD_TABLES } from "@/lib/sync/record-tables";

export const useBackupDetailsQuery = (): LocalQuery<BackupDetails> =>
  useLocalQuery({
    queryKey: ["backupDetails"],
    tables: Object.values(RECORD_TABLES),
    read: readBackupDetails,
  });
