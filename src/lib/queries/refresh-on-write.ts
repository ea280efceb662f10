import type { QueryClient } from "@tanstack/react-query";
import type { LocalStore } from "@/lib/database/local-store";

const BACKGROUND_REFRESH_GAP_MS = 500;

/** Refreshes the queries that read a table whenever it is written. Returns the unsubscriber. */
export const refreshQueriesOnWrite = (
  queryClient: QueryClient,
  store: LocalStore,
): (() => void) => {
  const queuedTableNames: string[] = [];
  let isDrainingQueue = false;

  const refreshQueries = (tableNames: string[]): Promise<void> =>
    queryClient.invalidateQueries({
      predicate: (query) =>
        query.meta?.tableNames?.some((name) => tableNames.includes(name)) ?? false,
    });

  // A restore writes many times a second, and each refresh cancels the reads of the one before it.
  // Background refreshes therefore never overlap, or a slow read would never deliver its result.
  const drainQueue = async (): Promise<void> => {
    isDrainingQueue = true;
    while (queuedTableNames.length > 0) {
      await refreshQueries(queuedTableNames.splice(0));
      await new Promise((resolve) => setTimeout(resolve, BACKGROUND_REFRESH_GAP_MS));
    }
    isDrainingQueue = false;
  };

  return store.subscribe(({ tableNames, origin }) => {
    if (origin === "user") {
      void refreshQueries(tableNames);
      return;
    }
    queuedTableNames.push(...tableNames);
    if (!isDrainingQueue) {
      void drainQueue();
    }
  });
};
