import type { InfiniteData, QueryKey } from "@tanstack/react-query";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import type { LocalDate } from "@/domain/records/synced-record";
import type { SessionMonth } from "@/domain/sessions/session-preview";
import { groupByMonth } from "@/domain/sessions/session-preview";
import type { SessionFilter } from "@/domain/sessions/session-search";
import { useAccount } from "@/lib/account/AccountContext";
import type { SessionPage } from "@/lib/database/repositories/session-list-repository";
import { readSessionPage } from "@/lib/database/repositories/session-list-repository";
import { SESSION_PREVIEW_TABLES } from "@/lib/database/repositories/session-preview-repository";
import type { LocalQuery } from "@/lib/queries/local-query";
import { buildLocalQueryOptions } from "@/lib/queries/local-query";

type SessionMonthsQuery = LocalQuery<SessionMonth[]> & {
  /** `data` still belongs to the previous filter. */
  isOutdated: boolean;
  loadNextPage: () => void;
};

const selectMonths = ({ pages }: InfiniteData<SessionPage>): SessionMonth[] =>
  pages.flatMap((page) => groupByMonth(page.previews));

export const useSessionMonthsQuery = (filter: SessionFilter): SessionMonthsQuery => {
  const { store } = useAccount();
  const query = useInfiniteQuery<SessionPage, Error, SessionMonth[], QueryKey, LocalDate | null>({
    queryKey: ["sessionMonths", filter],
    queryFn: ({ pageParam }) => store.read((db) => readSessionPage(db, filter, pageParam)),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectMonths,
    placeholderData: keepPreviousData,
    // A cached list would be read again to its last loaded page when the screen next opens.
    gcTime: 0,
    ...buildLocalQueryOptions(SESSION_PREVIEW_TABLES),
  });

  return {
    data: query.data,
    isError: query.isError,
    refetch: query.refetch,
    isOutdated: query.isPlaceholderData,
    loadNextPage: () => {
      if (query.hasNextPage) {
        void query.fetchNextPage({ cancelRefetch: false });
      }
    },
  };
};
