import { useIsFocused } from "expo-router";
import isEqual from "lodash/isEqual";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebounce } from "use-debounce";
import type { SessionFilter } from "@/domain/sessions/session-search";
import { EMPTY_SESSION_FILTER } from "@/domain/sessions/session-search";
import { NoSessionsState } from "@/shared/components/no-sessions-state/NoSessionsState";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { useLogPastSession } from "@/shared/hooks/useLogPastSession";
import { Button } from "@/shared/ui/button/Button";
import { EaselIllustration } from "@/shared/ui/easel-illustration/EaselIllustration";
import { EmptyState } from "@/shared/ui/empty-state/EmptyState";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { SessionFilterBar } from "../components/session-filter-bar/SessionFilterBar";
import { SessionListSkeleton } from "../components/session-list-skeleton/SessionListSkeleton";
import { SessionMonthList } from "../components/session-month-list/SessionMonthList";
import { useSessionMonthsQuery } from "../hooks/useSessionMonthsQuery";

// A search without matches reads every session, so it waits for a gap in the typing.
const SEARCH_DEBOUNCE_MS = 200;

export const SessionListScreen = ({
  initialFilter,
}: {
  initialFilter: SessionFilter;
}): ReactElement => {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const logPastSession = useLogPastSession();
  const [filter, setFilter] = useState(initialFilter);
  const [searchText] = useDebounce(filter.searchText.trim(), SEARCH_DEBOUNCE_MS);
  const appliedFilter = { ...filter, searchText };
  const monthsQuery = useSessionMonthsQuery(appliedFilter);
  const isUnfiltered = isEqual(appliedFilter, EMPTY_SESSION_FILTER) && !monthsQuery.isOutdated;

  const emptyState = isUnfiltered ? (
    <NoSessionsState />
  ) : (
    <EmptyState
      illustration={<EaselIllustration icon={SearchX} />}
      title={t("sessions.list.noMatches.title")}
      message={t("sessions.list.noMatches.message")}
    >
      <Button
        label={t("sessions.list.noMatches.action")}
        variant="secondary"
        onPress={() => setFilter(EMPTY_SESSION_FILTER)}
      />
    </EmptyState>
  );

  return (
    <Screen>
      <ScreenHeader title={t("sessions.list.title")}>
        <IconButton
          icon={Plus}
          accessibilityLabel={t("sessions.logPast")}
          onPress={logPastSession}
        />
      </ScreenHeader>
      <SessionFilterBar filter={filter} onChange={setFilter} />
      <QueryContent query={monthsQuery} skeleton={<SessionListSkeleton />}>
        {(months) =>
          months.length === 0 ? (
            <ScreenScroll>{emptyState}</ScreenScroll>
          ) : (
            // The key returns the list to its top when the filter changes.
            <SessionMonthList
              key={JSON.stringify(appliedFilter)}
              months={months}
              // A covered list can measure zero high, and would then request every page.
              onEndReached={() => isFocused && monthsQuery.loadNextPage()}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
};
