import { router } from "expo-router";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, StyleSheet } from "react-native";
import { getWeekStart } from "@/domain/time/local-date";
import { formatDate } from "@/lib/i18n/format-date";
import { usePracticeHistoryQuery } from "@/lib/progress/usePracticeHistoryQuery";
import { combineQueries } from "@/lib/queries/combine-queries";
import { useProfile } from "@/lib/settings/user-settings";
import { NoSessionsState } from "@/shared/components/no-sessions-state/NoSessionsState";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import {
  START_BUTTON_CLEARANCE,
  StartSessionButton,
} from "@/shared/components/start-session-button/StartSessionButton";
import { useIsRestoredQuery } from "@/shared/hooks/useIsRestoredQuery";
import { useToday } from "@/shared/hooks/useToday";
import { Banner } from "@/shared/ui/banner/Banner";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { TabHeader } from "@/shared/ui/tab-header/TabHeader";
import { useAppTheme } from "@/theme/hooks/useAppTheme";
import { BackupNotice } from "../components/backup-notice/BackupNotice";
import { GoalSummary } from "../components/goal-summary/GoalSummary";
import { HomeSkeleton } from "../components/home-skeleton/HomeSkeleton";
import { RecentSessions } from "../components/recent-sessions/RecentSessions";
import { SaveSummarySheet } from "../components/save-summary-sheet/SaveSummarySheet";
import { StreakCard } from "../components/streak-card/StreakCard";
import { SuggestedChallenge } from "../components/suggested-challenge/SuggestedChallenge";
import { usePullToRefresh } from "../hooks/usePullToRefresh";
import { useRecentSessionsQuery } from "../hooks/useRecentSessionsQuery";

type HomeScreenProps = {
  /** The session whose save summary is open. */
  savedSessionId: string | undefined;
};

export const HomeScreen = ({ savedSessionId }: HomeScreenProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { displayName } = useProfile();
  const today = useToday();
  const refreshProps = usePullToRefresh();
  const isRestoring = useIsRestoredQuery().data === false;
  const homeQuery = combineQueries(
    usePracticeHistoryQuery(),
    useRecentSessionsQuery(getWeekStart(today)),
    (history, recent) => ({ history, ...recent }),
  );

  return (
    <Screen>
      <TabHeader
        overline={formatDate(today, "weekdayDayMonth")}
        title={t("home.greeting", { name: displayName })}
      >
        <IconButton
          icon={ChartNoAxesColumn}
          accessibilityLabel={t("home.insights")}
          isOutlined
          onPress={() => router.navigate("/insights")}
        />
      </TabHeader>
      <ScreenScroll
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            {...refreshProps}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        }
      >
        <BackupNotice />
        <QueryContent query={homeQuery} skeleton={<HomeSkeleton />}>
          {({ history, weekDays, latestPreviews }) => (
            <>
              {isRestoring && history.length > 0 && (
                <Banner icon={CloudDownload} tone="accent" title={t("sessions.restoring.title")} />
              )}
              {(!isRestoring || history.length > 0) && (
                <StreakCard history={history} weekDays={weekDays} today={today} />
              )}
              {latestPreviews.length === 0 && <NoSessionsState />}
              <GoalSummary isRestoring={isRestoring} />
              {latestPreviews.length > 0 && (
                <RecentSessions previews={latestPreviews} today={today} />
              )}
              <SuggestedChallenge />
            </>
          )}
        </QueryContent>
      </ScreenScroll>
      <StartSessionButton />
      {savedSessionId !== undefined && (
        <SaveSummarySheet
          sessionId={savedSessionId}
          onClose={() => router.setParams({ savedSessionId: undefined })}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 0, paddingBottom: START_BUTTON_CLEARANCE },
});
