import { type QueryKey, useQuery } from "@tanstack/react-query";
import { getTableName, type Table } from "drizzle-orm";
import { useState } from "react";
import { useAccount } from "@/lib/account/AccountContext";
import type { Database } from "@/lib/database/local-store";

export type LocalQuery<T> = {
  /** Undefined until the first read ends. A read that finds nothing returns null. */
  data: T | undefined;
  isError: boolean;
  refetch: () => unknown;
};

type LocalQueryDefinition<T> = {
  queryKey: QueryKey;
  /** Every table that `read` selects from. A write to any of them runs `read` again. */
  tables: Table[];
  read: (db: Database) => Promise<T>;
};

type LocalQueryOptions = { meta: { tableNames: string[] }; staleTime: number };

/** The options that keep a TanStack query in step with `tables`, such as an infinite query. */
export const buildLocalQueryOptions = (tables: Table[]): LocalQueryOptions => ({
  meta: { tableNames: tables.map(getTableName) },
  staleTime: Number.POSITIVE_INFINITY,
});

export const useLocalQuery = <T>({
  queryKey,
  tables,
  read,
}: LocalQueryDefinition<T>): LocalQuery<T> => {
  const { store } = useAccount();
  const query = useQuery({
    queryKey,
    queryFn: () => store.read(read),
    ...buildLocalQueryOptions(tables),
  });

  // A form takes its default values from the first result, so that must never predate a write.
  const [wasOutdatedAtMount] = useState(query.isStale && query.data !== undefined);
  const isOutdated = wasOutdatedAtMount && query.isStale && !query.isFetchedAfterMount;

  return {
    data: isOutdated ? undefined : query.data,
    isError: query.isError,
    refetch: query.refetch,
  };
};
