import Target from "lucide-react-native/icons/target";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type Challenge, findChallenge } from "@/domain/challenges/challenge-catalogue";
import { ChallengeRow } from "@/shared/components/challenge-row/ChallengeRow";
import { ChallengeSheet } from "@/shared/components/challenge-sheet/ChallengeSheet";
import { useChallengeGate } from "@/shared/hooks/useChallengeGate";
import { Button } from "@/shared/ui/button/Button";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { LinkRow } from "@/shared/ui/link-row/LinkRow";
import { ListGroup } from "@/shared/ui/list-group/ListGroup";
import { ChallengePickerSheet } from "../challenge-picker-sheet/ChallengePickerSheet";

type AttachedChallengeProps = {
  challengeId: string | null;
  onChange: (challengeId: string | null) => void;
};

export const AttachedChallenge = ({
  challengeId,
  onChange,
}: AttachedChallengeProps): ReactElement => {
  const { t } = useTranslation();
  const requireChallengeAccess = useChallengeGate();
  const [openSheet, setOpenSheet] = useState<"details" | "picker" | null>(null);
  const challenge = findChallenge(challengeId);
  const closeSheet = (): void => setOpenSheet(null);

  const selectChallenge = async (selectedChallenge: Challenge): Promise<void> => {
    closeSheet();
    if (await requireChallengeAccess(selectedChallenge)) {
      onChange(selectedChallenge.id);
    }
  };

  const removeChallenge = (): void => {
    closeSheet();
    onChange(null);
  };

  return (
    <>
      {challenge ? (
        <ChallengeRow challenge={challenge} isPromptShown onPress={() => setOpenSheet("details")} />
      ) : (
        <ListGroup>
          <LinkRow
            icon={Target}
            label={t("challenges.attach")}
            onPress={() => setOpenSheet("picker")}
          />
        </ListGroup>
      )}
      {challenge && openSheet === "details" && (
        <ChallengeSheet challenge={challenge} onClose={closeSheet}>
          <Button
            label={t("challenges.change")}
            variant="secondary"
            onPress={() => setOpenSheet("picker")}
          />
          <LinkButton label={t("challenges.remove")} color="error" onPress={removeChallenge} />
        </ChallengeSheet>
      )}
      {openSheet === "picker" && (
        <ChallengePickerSheet
          initialFundamental={challenge?.fundamental}
          onSelect={selectChallenge}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
