import type { Timestamp } from "@/domain/records/synced-record";
import type { DeviceValue } from "@/lib/database/repositories/device-value-repository";

/** `isRestored` becomes true when this device has pulled the account's last page once. */
export const PULL_CHECKPOINT: DeviceValue<{ cursor: number; isRestored: boolean }> = {
  key: "pullCheckpoint",
  defaultValue: { cursor: 0, isRestored: false },
};

/** When a sync last ended with no record and no photo file left to send. */
export const LAST_BACKUP_AT: DeviceValue<Timestamp | null> = {
  key: "lastBackupAt",
  defaultValue: null,
};
