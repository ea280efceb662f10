import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MIN_INSIGHT_SESSION_COUNT } from "@/domain/insights/insights";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { SPACING } from "@/theme/layout.constant";
import { InsightCards } from "../components/insight-cards/InsightCards";
import { LockedInsights } from "../components/locked-insights/LockedInsights";
import { useInsightSessionsQuery } from "../hooks/useInsightSessionsQuery";

export const InsightsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const sessionsQuery = useInsightSessionsQuery();

  return (
    <Screen>
      <ScreenHeader title={t("insights.title")} />
      <ScreenScroll contentContainerStyle={styles.content}>
        <QueryContent
          query={sessionsQuery}
          skeleton={
            <>
              <Skeleton width={260} height={44} />
              <Skeleton height={66} />
              <Skeleton height={180} />
              <Skeleton height={200} />
            </>
          }
        >
          {(sessions) =>
            sessions.length < MIN_INSIGHT_SESSION_COUNT ? (
              <LockedInsights sessionCount={sessions.length} />
            ) : (
              <InsightCards sessions={sessions} />
            )
          }
        </QueryContent>
      </ScreenScroll>
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
