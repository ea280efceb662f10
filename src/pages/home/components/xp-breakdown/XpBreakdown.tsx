import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { findChallenge } from "@/domain/challenges/challenge-catalogue";
import type { SaveSummary } from "@/domain/progress/save-summary";
import { calculateLevel } from "@/domain/progress/xp";
import type { Session } from "@/domain/records/session";
import { formatNumber } from "@/lib/i18n/format-number";
import { SplitRow } from "@/shared/components/split-row/SplitRow";
import { Divider } from "@/shared/ui/divider/Divider";
import { ProgressBar } from "@/shared/ui/progress-bar/ProgressBar";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";

type XpBreakdownProps = { session: Session; summary: SaveSummary };

export const XpBreakdown = ({
  session,
  summary: { sessionXp, totalXp },
}: XpBreakdownProps): ReactElement => {
  const { t } = useTranslation();
  const { level, nextLevelXp, progress } = calculateLevel(totalXp);
  const challenge = findChallenge(session.challengeId);
  const medium =
    session.medium === "digital" || session.medium === "other"
      ? t(`achievements.summary.activities.${session.medium}`)
      : t(`common.media.${session.medium}`).toLowerCase();
  const items = [
    {
      label: t("achievements.summary.duration", { count: session.durationMin, medium }),
      xp: sessionXp.durationXp,
    },
    {
      label: challenge && t(`challenges.catalogue.${challenge.id}.title`),
      xp: sessionXp.challengeXp,
    },
    { label: t("achievements.summary.newSpot"), xp: sessionXp.newSpotXp },
  ].filter(({ xp }) => xp > 0);

  return (
    <View>
      {items.map(({ label, xp }) => (
        <Fragment key={label}>
          <View accessible style={styles.item}>
            <Text style={styles.label}>{label}</Text>
            <Text variant="metadata" color="textSecondary">{`+${xp}`}</Text>
          </View>
          <Divider />
        </Fragment>
      ))}
      <View style={styles.level}>
        <SplitRow>
          <Text>{t("achievements.level.title", { level })}</Text>
          <Text variant="metadata" color="textSecondary">
            {t("achievements.level.remaining", {
              xp: formatNumber(nextLevelXp - totalXp),
              level: level + 1,
            })}
          </Text>
        </SplitRow>
        <ProgressBar
          progress={progress}
          accessibilityLabel={t("achievements.level.progress", { level: level + 1 })}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  item: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingVertical: 10 },
  label: { flex: 1 },
  level: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
