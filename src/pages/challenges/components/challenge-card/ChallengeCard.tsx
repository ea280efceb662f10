import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Challenge } from "@/domain/challenges/challenge-catalogue";
import { canOpenChallenge } from "@/domain/challenges/challenge-practice";
import { usePlan } from "@/lib/billing/usePlan";
import { formatChallengeDetails } from "@/lib/i18n/format-progress";
import { ChallengeStatus } from "@/shared/components/challenge-status/ChallengeStatus";
import { SplitRow } from "@/shared/components/split-row/SplitRow";
import { useChallengeGate } from "@/shared/hooks/useChallengeGate";
import { useDraftQuery } from "@/shared/hooks/useDraftQuery";
import { useStartSession } from "@/shared/hooks/useStartSession";
import { Button } from "@/shared/ui/button/Button";
import { Card } from "@/shared/ui/card/Card";
import { Text } from "@/shared/ui/text/Text";

type ChallengeCardProps = { challenge: Challenge; completionCount: number };

type ChallengeAction = "start" | "repeat" | "attach" | "continue";

export const ChallengeCard = ({ challenge, completionCount }: ChallengeCardProps): ReactElement => {
  const { t } = useTranslation();
  const plan = usePlan();
  const { data: timerDraft } = useDraftQuery("timer");
  const requireChallengeAccess = useChallengeGate();
  const startSession = useStartSession();

  const getAction = (): ChallengeAction => {
    if (timerDraft?.endedAt === null) {
      return timerDraft.challengeId === challenge.id ? "continue" : "attach";
    }
    return completionCount > 0 ? "repeat" : "start";
  };

  const action = getAction();
  const actionLabel = t(`challenges.actions.${action}`);
  const title = t(`challenges.catalogue.${challenge.id}.title`);
  const isProminent =
    action === "continue" || (action === "start" && canOpenChallenge(challenge, plan));

  const startChallenge = async (): Promise<void> => {
    if (action === "continue" || (await requireChallengeAccess(challenge))) {
      startSession({ challengeId: challenge.id });
    }
  };

  return (
    <Card>
      <SplitRow>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <ChallengeStatus challenge={challenge} completionCount={completionCount} />
      </SplitRow>
      <Text variant="caption" color="textSecondary">
        {t(`challenges.catalogue.${challenge.id}.prompt`)}
      </Text>
      <SplitRow>
        <Text variant="metadata" color="textSecondary">
          {formatChallengeDetails(challenge)}
        </Text>
        <Button
          label={actionLabel}
          accessibilityLabel={t("challenges.actionLabel", { action: actionLabel, title })}
          variant={isProminent ? "primary" : "secondary"}
          size="compact"
          onPress={startChallenge}
        />
      </SplitRow>
    </Card>
  );
};
