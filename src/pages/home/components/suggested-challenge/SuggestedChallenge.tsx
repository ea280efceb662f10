import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Challenge } from "@/domain/challenges/challenge-catalogue";
import { suggestChallenge } from "@/domain/challenges/challenge-practice";
import { usePlan } from "@/lib/billing/usePlan";
import { usePracticeHistoryQuery } from "@/lib/progress/usePracticeHistoryQuery";
import { ChallengeRow } from "@/shared/components/challenge-row/ChallengeRow";
import { ChallengeSheet } from "@/shared/components/challenge-sheet/ChallengeSheet";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { useStartSession } from "@/shared/hooks/useStartSession";
import { Button } from "@/shared/ui/button/Button";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { Section } from "@/shared/ui/section/Section";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";

export const SuggestedChallenge = (): ReactElement => {
  const { t } = useTranslation();
  const plan = usePlan();
  const historyQuery = usePracticeHistoryQuery();
  const startSession = useStartSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const suggestion = historyQuery.data && suggestChallenge(historyQuery.data, plan);

  const startChallenge = ({ id }: Challenge): void => {
    setIsSheetOpen(false);
    startSession({ challengeId: id });
  };

  const openCatalogue = ({ fundamental }: Challenge): void => {
    setIsSheetOpen(false);
    router.navigate({ pathname: "/challenges", params: { fundamental } });
  };

  return (
    <Section title={t("challenges.suggestion")}>
      <QueryContent
        query={{ ...historyQuery, data: suggestion }}
        skeleton={<Skeleton height={82} />}
      >
        {(challenge) => (
          <>
            <ChallengeRow challenge={challenge} onPress={() => setIsSheetOpen(true)} />
            {isSheetOpen && (
              <ChallengeSheet challenge={challenge} onClose={() => setIsSheetOpen(false)}>
                <Button
                  label={t("challenges.actions.start")}
                  onPress={() => startChallenge(challenge)}
                />
                <LinkButton
                  label={t("challenges.browse")}
                  onPress={() => openCatalogue(challenge)}
                />
              </ChallengeSheet>
            )}
          </>
        )}
      </QueryContent>
    </Section>
  );
};
