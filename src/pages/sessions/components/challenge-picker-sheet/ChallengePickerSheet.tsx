import countBy from "lodash/countBy";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type Challenge, listChallenges } from "@/domain/challenges/challenge-catalogue";
import { FUNDAMENTALS, type Fundamental } from "@/domain/challenges/fundamental";
import { usePracticeHistoryQuery } from "@/lib/progress/usePracticeHistoryQuery";
import { ChallengeRow } from "@/shared/components/challenge-row/ChallengeRow";
import { ChallengeStatus } from "@/shared/components/challenge-status/ChallengeStatus";
import { FundamentalTabs } from "@/shared/components/fundamental-tabs/FundamentalTabs";
import { Sheet } from "@/shared/ui/sheet/Sheet";

type ChallengePickerSheetProps = {
  initialFundamental?: Fundamental;
  onSelect: (challenge: Challenge) => void;
  onClose: () => void;
};

export const ChallengePickerSheet = ({
  initialFundamental = FUNDAMENTALS[0],
  onSelect,
  onClose,
}: ChallengePickerSheetProps): ReactElement => {
  const { t } = useTranslation();
  const [fundamental, setFundamental] = useState(initialFundamental);
  const completionCounts = countBy(usePracticeHistoryQuery().data, "challengeId");

  return (
    <Sheet title={t("challenges.pickerTitle")} onClose={onClose}>
      <FundamentalTabs selectedFundamental={fundamental} onSelect={setFundamental} />
      {listChallenges(fundamental).map((challenge) => (
        <ChallengeRow
          key={challenge.id}
          challenge={challenge}
          isArtHidden
          isPromptShown
          onPress={() => onSelect(challenge)}
        >
          <ChallengeStatus
            challenge={challenge}
            completionCount={completionCounts[challenge.id] ?? 0}
          />
        </ChallengeRow>
      ))}
    </Sheet>
  );
};
