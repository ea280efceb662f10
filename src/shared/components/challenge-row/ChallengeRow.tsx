import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Challenge } from "@/domain/challenges/challenge-catalogue";
import { formatChallengeDetails } from "@/lib/i18n/format-progress";
import { FundamentalArt } from "@/shared/components/fundamental-art/FundamentalArt";
import { SplitRow } from "@/shared/components/split-row/SplitRow";
import { Card } from "@/shared/ui/card/Card";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";
import { SPACING } from "@/theme/layout.constant";

type ChallengeRowProps = {
  challenge: Challenge;
  onPress: () => void;
  isArtHidden?: boolean;
  isPromptShown?: boolean;
  /** Drawn opposite the title. */
  children?: ReactNode;
};

export const ChallengeRow = ({
  challenge,
  onPress,
  isArtHidden = false,
  isPromptShown = false,
  children,
}: ChallengeRowProps): ReactElement => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { id, fundamental } = challenge;
  const hasArt = !isArtHidden && !(isLargeText && isPromptShown);
  const details = [
    t(`challenges.fundamentals.${fundamental}.name`),
    formatChallengeDetails(challenge),
  ];
  return (
    <Touchable onPress={() => onPress()}>
      <Card style={styles.card}>
        {hasArt && <FundamentalArt fundamental={fundamental} size={56} />}
        <View style={styles.content}>
          <SplitRow>
            <Text variant="label">{t(`challenges.catalogue.${id}.title`)}</Text>
            {children}
          </SplitRow>
          {isPromptShown && (
            <Text variant="caption" color="textSecondary">
              {t(`challenges.catalogue.${id}.prompt`)}
            </Text>
          )}
          <Text variant="metadata" color="textSecondary">
            {details.join(isLargeText ? "\n" : " · ")}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  content: { flex: 1, gap: 2 },
});
