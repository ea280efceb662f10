import { useStore } from "zustand";
import { useAccount } from "@/lib/account/AccountContext";
import { deviceValues } from "@/lib/database/schema/device-values";
import { useLocalQuery } from "@/lib/queries/local-query";
import {
  type BackupStatus,
  getBackupStatus,
  getSyncFailure,
  readBackupProgress,
} from "./backup-status";
import { RECORD_TABLES } from "./record-tables";

/** Undefined until the first read ends. `backup.states.<state>` is the state's label. */
export const useBackupStatus = (): BackupStatus | undefined => {
  const { syncEngine } = useAccount();
  const syncFailure = useStore(syncEngine.state, ({ isOnline, error }) =>
    getSyncFailure(isOnline, error),
  );
  const { data: progress } = useLocalQuery({
    queryKey: ["backupProgress"],
    tables: [...Object.values(RECORD_TABLES), deviceValues],
    read: readBackupProgress,
  });
  return progress && getBackupStatus(progress, syncFailure);
};
