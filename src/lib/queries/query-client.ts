import { MutationCache, QueryClient } from "@tanstack/react-query";

declare module "@tanstack/react-query" {
  // biome-ignore lint/style/useConsistentTypeDefinitions: only an interface can be augmented.
  interface Register {
    queryMeta: { tableNames?: string[] };
    mutationMeta: { isLocalWrite?: boolean };
  }
}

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
