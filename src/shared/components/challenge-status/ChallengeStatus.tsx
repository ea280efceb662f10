import CircleCheck from "lucide-react-native/icons/circle-check";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Challenge } from "@/domain/challenges/challenge-catalogue";
import { canOpenChallenge } from "@/domain/challenges/challenge-practice";
import { usePlan } from "@/lib/billing/usePlan";
import { IconLabel } from "@/shared/components/icon-label/IconLabel";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";

type ChallengeStatusProps = { challenge: Challenge; completionCount: number };

/** The lock of a challenge that the plan excludes, and the tick of a completed one. */
export const ChallengeStatus = ({
  challenge,
  completionCount,
}: ChallengeStatusProps): ReactElement => {
  const { t } = useTranslation();
  const plan = usePlan();
  return (
    <View style={styles.row}>
      {!canOpenChallenge(challenge, plan) && (
        <IconLabel
          icon={Lock}
          label={t("common.premium")}
          color="textSecondary"
          variant="metadata"
        />
      )}
      {completionCount > 0 && (
        <View
          accessible
          role="img"
          aria-label={t("challenges.completed", { count: completionCount })}
          style={styles.row}
        >
          {completionCount > 1 && (
            <Text variant="metadata" color="success">{`×${completionCount}`}</Text>
          )}
          <Icon icon={CircleCheck} size={22} color="success" />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "center", gap: 6 } });
