import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { LocalDate } from "@/domain/records/synced-record";
import type { SessionPreview } from "@/domain/sessions/session-preview";
import { SessionRow } from "@/shared/components/session-row/SessionRow";
import { Section } from "@/shared/ui/section/Section";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";
import { SPACING } from "@/theme/layout.constant";
import { RECENT_SESSION_COUNT } from "../../hooks/useRecentSessionsQuery";
import { SessionCard } from "../session-card/SessionCard";

type RecentSessionsProps = { previews: SessionPreview[]; today: LocalDate };

export const RecentSessions = ({ previews, today }: RecentSessionsProps): ReactElement => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Section
      title={t("home.recentSessions")}
      action={{ label: t("home.seeAll"), onPress: () => router.navigate("/sessions") }}
    >
      {isLargeText ? (
        previews.map((preview) => (
          <SessionRow key={preview.session.id} preview={preview} isInTimeline />
        ))
      ) : (
        <View style={styles.row}>
          {previews.map((preview) => (
            <View key={preview.session.id} style={styles.column}>
              <SessionCard preview={preview} today={today} />
            </View>
          ))}
        </View>
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginHorizontal: -SPACING.xs },
  column: { width: `${100 / RECENT_SESSION_COUNT}%`, paddingHorizontal: SPACING.xs },
});
