import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { findChallenge } from "@/domain/challenges/challenge-catalogue";
import type { Session } from "@/domain/records/session";
import { ChallengeSheet } from "@/shared/components/challenge-sheet/ChallengeSheet";
import { Button } from "@/shared/ui/button/Button";
import { Chip } from "@/shared/ui/chip/Chip";
import { ChipGroup } from "@/shared/ui/chip-group/ChipGroup";

/** A theme leads to its other sessions, and the completed challenge to its prompt. */
export const SessionTags = ({ session }: { session: Session }): ReactElement | null => {
  const { t } = useTranslation();
  const [isChallengeOpen, setIsChallengeOpen] = useState(false);
  const challenge = findChallenge(session.challengeId);
  const closeChallenge = (): void => setIsChallengeOpen(false);

  if (session.themes.length === 0 && !challenge) {
    return null;
  }
  return (
    <ChipGroup>
      {session.themes.map((theme) => (
        <Chip
          key={theme}
          label={theme}
          accessibilityLabel={t("sessions.detail.openTheme", { theme })}
          onPress={() => router.navigate({ pathname: "/sessions", params: { theme } })}
        />
      ))}
      {challenge && (
        <Chip
          icon={Check}
          label={t(`challenges.catalogue.${challenge.id}.title`)}
          onPress={() => setIsChallengeOpen(true)}
        />
      )}
      {challenge && isChallengeOpen && (
        <ChallengeSheet challenge={challenge} onClose={closeChallenge}>
          <Button label={t("common.done")} onPress={closeChallenge} />
        </ChallengeSheet>
      )}
    </ChipGroup>
  );
};
