import { getTableName } from "drizzle-orm";
import { pullChanges, pushChanges } from "@/lib/api/generated/sdk.gen";
import type { PullResult } from "@/lib/api/generated/types.gen";
import type { Database } from "@/lib/database/local-store";
import {
  readDeviceValue,
  writeDeviceValue,
} from "@/lib/database/repositories/device-value-repository";
import { applyChanges } from "./apply-changes";
import { createNetworkJob, type NetworkJob } from "./network-job";
import { applyPushResult, readPendingChanges } from "./pending-changes";
import { RECORD_TABLES } from "./record-tables";
import type { SyncContext } from "./sync-context";
import { LAST_BACKUP_AT, PULL_CHECKPOINT } from "./sync-values";
import { countUnsyncedRecords, readUnsyncedRecords } from "./unsynced-records";

const SYNC_DEBOUNCE_MS = 250;

const RECORD_TABLE_NAMES = new Set<string>(Object.values(RECORD_TABLES).map(getTableName));

export type SyncEngine = Pick<NetworkJob, "state" | "stop"> & {
  /** Pushes, then pulls. It never rejects: a failure is in `state`, and is retried. */
  syncNow: () => Promise<void>;
  /** Syncs soon. Calls in quick succession share one run. */
  scheduleSync: () => void;
};

const pushPendingChanges = async (
  { store, api }: SyncContext,
  signal: AbortSignal,
): Promise<void> => {
  while (true) {
    const changes = await store.read(readPendingChanges);
    if (changes === null) {
      return;
    }
    const { data: result } = await pushChanges({ client: api, body: { changes }, signal });
    await store.write((db) => applyPushResult(db, changes, result), "background");
  }
};

const applyPage = async (db: Database, page: PullResult): Promise<void> => {
  const { isRestored } = await readDeviceValue(db, PULL_CHECKPOINT);
  await applyChanges(db, page.changes);
  await writeDeviceValue(db, PULL_CHECKPOINT, {
    cursor: page.cursor,
    isRestored: isRestored || !page.hasMore,
  });
};

const pullAllPages = async ({ store, api }: SyncContext, signal: AbortSignal): Promise<void> => {
  const fetchPage = async (since: number): Promise<PullResult> =>
    (await pullChanges({ client: api, query: { since }, signal })).data;
  const writePage = (page: PullResult): Promise<void> =>
    store.write((db) => applyPage(db, page), "background");

  const { cursor } = await store.read((db) => readDeviceValue(db, PULL_CHECKPOINT));
  let page = await fetchPage(cursor);
  while (page.hasMore) {
    const [nextPage] = await Promise.all([fetchPage(page.cursor), writePage(page)]);
    page = nextPage;
  }
  await writePage(page);
};

const recordBackupIfComplete = async (db: Database): Promise<void> => {
  if (countUnsyncedRecords(await readUnsyncedRecords(db)).unsyncedCount === 0) {
    await writeDeviceValue(db, LAST_BACKUP_AT, new Date().toISOString());
  }
};

/** Syncs after each user write and on reconnect. `onSynced` ends every successful run. */
export const createSyncEngine = (
  context: SyncContext,
  onSynced: () => Promise<void>,
): SyncEngine => {
  const job = createNetworkJob(context.connectivity, async (signal) => {
    await pushPendingChanges(context, signal);
    await pullAllPages(context, signal);
    await context.store.write(recordBackupIfComplete, "background");
    await onSynced();
  });

  const scheduleSync = (): void => job.scheduleRun(SYNC_DEBOUNCE_MS);

  const unsubscribe = context.store.subscribe(({ origin, tableNames }) => {
    if (origin === "user" && tableNames.some((name) => RECORD_TABLE_NAMES.has(name))) {
      scheduleSync();
    }
  });

  const stop = (): Promise<void> => {
    unsubscribe();
    return job.stop();
  };

  return { state: job.state, syncNow: job.runNow, scheduleSync, stop };
};
