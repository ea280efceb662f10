import { ApiError, NetworkError } from "@/lib/api/api-error";
import { type BackupProgress, getBackupStatus, getSyncFailure } from "./backup-status";

const buildProgress = (overrides: Partial<BackupProgress>): BackupProgress => ({
  unsyncedCount: 0,
  failedCount: 0,
  lastBackupAt: null,
  isRestored: true,
  areUploadsDelayed: false,
  ...overrides,
});

it.each([
  ["backedUp", {}, null],
  ["backedUp", {}, "offline"],
  ["backingUp", { unsyncedCount: 2 }, null],
  ["waiting", { unsyncedCount: 2 }, "offline"],
  ["waiting", { unsyncedCount: 2, areUploadsDelayed: true }, null],
  ["failed", { unsyncedCount: 2, failedCount: 1 }, "offline"],
  ["restoring", { isRestored: false }, null],
  ["waiting", { isRestored: false }, "server"],
] as const)(
  "is %s with progress %j and sync failure %s",
  (expectedState, progress, syncFailure) => {
    expect(getBackupStatus(buildProgress(progress), syncFailure).state).toBe(expectedState);
  },
);

it("is not restoring while the first pull cannot run", () => {
  expect(getBackupStatus(buildProgress({ isRestored: false }), "offline").isRestoring).toBe(false);
});

it.each([
  [null, null],
  [new ApiError(503, "Service Unavailable"), "server"],
  [new NetworkError("GET /sync failed"), "server"],
  [new Error("database or disk is full"), "storage"],
])("classifies the sync error %s as %s", (error, expectedFailure) => {
  expect(getSyncFailure(true, error)).toBe(expectedFailure);
});
