import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatXpGain } from "@/lib/i18n/format-progress";
import { PaletteStrip } from "@/shared/components/palette-strip/PaletteStrip";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { SessionCover } from "@/shared/components/session-cover/SessionCover";
import { Button } from "@/shared/ui/button/Button";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";
import { useSaveSummaryQuery } from "../../hooks/useSaveSummaryQuery";
import { MilestoneList } from "../milestone-list/MilestoneList";
import { XpBreakdown } from "../xp-breakdown/XpBreakdown";

type SaveSummarySheetProps = { sessionId: string; onClose: () => void };

export const SaveSummarySheet = ({ sessionId, onClose }: SaveSummarySheetProps): ReactElement => {
  const { t } = useTranslation();
  const summaryQuery = useSaveSummaryQuery(sessionId);

  return (
    <Sheet title={t("achievements.summary.title")} isTitleHidden onClose={onClose}>
      <QueryContent
        query={summaryQuery}
        skeleton={
          <>
            <Skeleton height={104} />
            <Skeleton height={88} />
          </>
        }
      >
        {({ session, coverPhoto, summary }) => (
          <>
            <View style={styles.header}>
              <View style={styles.artwork}>
                <SessionCover session={session} coverPhoto={coverPhoto} style={styles.cover} />
                {coverPhoto && <PaletteStrip palette={session.palette} style={styles.palette} />}
              </View>
              <View accessible style={styles.total}>
                <Text variant="metadata" color="textSecondary">
                  {t("achievements.summary.title")}
                </Text>
                <Text variant="figure" color="accent" style={styles.xp}>
                  {formatXpGain(summary.sessionXp.totalXp)}
                </Text>
              </View>
            </View>
            <XpBreakdown session={session} summary={summary} />
            <MilestoneList summary={summary} />
          </>
        )}
      </QueryContent>
      <Button label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.lg },
  artwork: { width: "33%", gap: SPACING.xs },
  cover: { width: "100%", aspectRatio: 4 / 3 },
  palette: { height: 8 },
  total: { flexShrink: 1 },
  xp: { fontSize: 48, lineHeight: 54 },
});
