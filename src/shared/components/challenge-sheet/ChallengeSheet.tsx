import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Challenge } from "@/domain/challenges/challenge-catalogue";
import { formatChallengeDetails } from "@/lib/i18n/format-progress";
import { FundamentalArt } from "@/shared/components/fundamental-art/FundamentalArt";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";

type ChallengeSheetProps = {
  challenge: Challenge;
  onClose: () => void;
  /** The actions under the prompt. */
  children: ReactNode;
};

export const ChallengeSheet = ({
  challenge,
  onClose,
  children,
}: ChallengeSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { id, fundamental } = challenge;
  const title = t(`challenges.catalogue.${id}.title`);
  return (
    <Sheet title={title} isTitleHidden onClose={onClose}>
      <View style={styles.header}>
        <FundamentalArt fundamental={fundamental} size={80} />
        <View style={styles.titles}>
          <Text variant="metadata" color="textSecondary">
            {t(`challenges.fundamentals.${fundamental}.name`)}
          </Text>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="metadata" color="textSecondary">
            {formatChallengeDetails(challenge)}
          </Text>
        </View>
      </View>
      <Text style={styles.prompt}>{t(`challenges.catalogue.${id}.prompt`)}</Text>
      {children}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  titles: { flex: 1, gap: SPACING.xs },
  prompt: { marginVertical: SPACING.xs },
});
