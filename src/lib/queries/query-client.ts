import { MutationCache, QueryClient } from "@tanstack/react-query";
import throttle from "lodash/throttle";
import type { LocalStore } from "@/lib/database/local-store";

declare module "@tanstack/react-query" {
  // biome-ignore lint/style/useConsistentTypeDefinitions: only an interface can be augmented.
  interface Register {
    queryMeta: { tableNames?: string[] };
    mutationMeta: { isLocalWrite?: boolean };
  }
}

// A restore writes many times a second; refreshing after each write would starve the screens.
const BACKGROUND_REFRESH_INTERVAL_MS = 500;

export const createQueryClient = (onWriteFailure: () => void): QueryClient =>
  new QueryClient({
    // TanStack's default pauses everything while offline, local reads and writes included.
    defaultOptions: {
      queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
      mutations: { networkMode: "always" },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        if (mutation.meta?.isLocalWrite) {
          console.warn("a local write failed", error);
          onWriteFailure();
        }
      },
    }),
  });

/** Refreshes the queries that read a table whenever it is written. Returns the unsubscriber. */
export const refreshQueriesOnWrite = (
  queryClient: QueryClient,
  store: LocalStore,
): (() => void) => {
  const changedTableNames = new Set<string>();

  const refreshQueries = (): void => {
    const tableNames = new Set(changedTableNames);
    changedTableNames.clear();
    void queryClient.invalidateQueries({
      predicate: (query) => query.meta?.tableNames?.some((name) => tableNames.has(name)) ?? false,
    });
  };
  const refreshQueriesThrottled = throttle(refreshQueries, BACKGROUND_REFRESH_INTERVAL_MS);

  const unsubscribe = store.subscribe(({ tableNames, origin }) => {
    for (const tableName of tableNames) {
      changedTableNames.add(tableName);
    }
    if (origin === "user") {
      refreshQueries();
    } else {
      refreshQueriesThrottled();
    }
  });

  return () => {
    unsubscribe();
    refreshQueriesThrottled.cancel();
  };
};
