import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { listAchievementProgress } from "@/domain/achievements/achievement-progress";
import { calculateBestStreak } from "@/domain/progress/streak";
import { useAchievementRecordsQuery } from "@/lib/progress/useAchievementRecordsQuery";
import { usePracticeHistoryQuery } from "@/lib/progress/usePracticeHistoryQuery";
import { combineQueries } from "@/lib/queries/combine-queries";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { AchievementList } from "../components/achievement-list/AchievementList";

export const AchievementsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const query = combineQueries(
    usePracticeHistoryQuery(),
    useAchievementRecordsQuery(),
    (history, records) => ({
      progressList: listAchievementProgress(history, records),
      bestStreak: calculateBestStreak(history),
    }),
  );

  return (
    <Screen>
      <ScreenHeader title={t("achievements.title")} />
      <ScreenScroll>
        <QueryContent
          query={query}
          skeleton={
            <>
              <Skeleton height={36} />
              <Skeleton height={280} />
              <Skeleton height={220} />
            </>
          }
        >
          {(data) => <AchievementList {...data} />}
        </QueryContent>
      </ScreenScroll>
    </Screen>
  );
};
