import { router } from "expo-router";
import countBy from "lodash/countBy";
import type { ReactElement } from "react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  CHALLENGES,
  type Challenge,
  listChallenges,
} from "@/domain/challenges/challenge-catalogue";
import type { Fundamental } from "@/domain/challenges/fundamental";
import { FUNDAMENTALS } from "@/domain/challenges/fundamental";
import { usePracticeHistoryQuery } from "@/lib/progress/usePracticeHistoryQuery";
import { FundamentalTabs } from "@/shared/components/fundamental-tabs/FundamentalTabs";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Section } from "@/shared/ui/section/Section";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { TabHeader } from "@/shared/ui/tab-header/TabHeader";
import { Text } from "@/shared/ui/text/Text";
import { ChallengeCard } from "../components/challenge-card/ChallengeCard";

const CARD_HEIGHT = 156;

type ChallengesScreenProps = { routeFundamental: Fundamental | undefined };

export const ChallengesScreen = ({ routeFundamental }: ChallengesScreenProps): ReactElement => {
  const { t } = useTranslation();
  // The tab bar navigates without params, so the last selection is kept in state.
  const [fundamental, setFundamental] = useState(routeFundamental ?? FUNDAMENTALS[0]);
  if (routeFundamental !== undefined && routeFundamental !== fundamental) {
    setFundamental(routeFundamental);
  }
  const historyQuery = usePracticeHistoryQuery();
  const hasHistory = historyQuery.data !== undefined;
  const completionCounts = countBy(historyQuery.data, "challengeId");
  const challenges = listChallenges(fundamental);

  const countCompleted = (
    challengeList: Challenge[],
  ): { completedCount: number; total: number } => ({
    completedCount: challengeList.filter(({ id }) => id in completionCounts).length,
    total: challengeList.length,
  });

  return (
    <Screen>
      <TabHeader
        overline={
          hasHistory
            ? t("challenges.completedCount", countCompleted(CHALLENGES))
            : t("challenges.totalCount", { total: CHALLENGES.length })
        }
        title={t("challenges.title")}
      />
      <ScreenScroll>
        <FundamentalTabs
          selectedFundamental={fundamental}
          onSelect={(name) => router.setParams({ fundamental: name })}
        />
        <Section
          title={t(`challenges.fundamentals.${fundamental}.name`)}
          detail={hasHistory ? t("challenges.fraction", countCompleted(challenges)) : undefined}
        >
          <Text variant="caption" color="textSecondary">
            {t(`challenges.fundamentals.${fundamental}.description`)}
          </Text>
          <QueryContent
            query={historyQuery}
            skeleton={
              <>
                <Skeleton height={CARD_HEIGHT} />
                <Skeleton height={CARD_HEIGHT} />
              </>
            }
          >
            {() =>
              challenges.map((challenge) => (
                <ChallengeCard
                  key={challenge.id}
                  challenge={challenge}
                  completionCount={completionCounts[challenge.id] ?? 0}
                />
              ))
            }
          </QueryContent>
        </Section>
      </ScreenScroll>
    </Screen>
  );
};
