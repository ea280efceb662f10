import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SessionDraft } from "@/domain/records/session";
import { updateDraft } from "@/lib/database/repositories/session-draft-repository";
import { chooseTimerSpot } from "@/lib/database/repositories/session-timer-repository";
import { formatTime } from "@/lib/i18n/format-date";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Text } from "@/shared/ui/text/Text";
import { useAppTheme } from "@/theme/hooks/useAppTheme";
import { SPACING } from "@/theme/layout.constant";
import { AttachedChallenge } from "../attached-challenge/AttachedChallenge";
import { ElapsedTime } from "../elapsed-time/ElapsedTime";
import { PhotoGrid } from "../photo-grid/PhotoGrid";
import { SessionSpot } from "../session-spot/SessionSpot";
import { TimerControls } from "../timer-controls/TimerControls";

export const ActiveSession = ({ draft }: { draft: SessionDraft }): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const spotMutation = useLocalMutation((db, spotId: string | null) =>
    chooseTimerSpot(db, draft.id, spotId),
  );
  const challengeMutation = useLocalMutation((db, challengeId: string | null) =>
    updateDraft(db, draft.id, { challengeId }),
  );
  const { lat, lng } = draft;
  const isRunning = draft.pausedAt === null;

  return (
    <>
      <ScreenScroll contentContainerStyle={styles.content}>
        <View style={styles.clock}>
          <View style={styles.status}>
            <View
              style={[styles.dot, { backgroundColor: isRunning ? colors.streak : colors.outline }]}
            />
            <Text variant="metadata" color="textSecondary">
              {t(isRunning ? "sessions.timer.started" : "sessions.timer.paused", {
                time: formatTime(draft.pausedAt ?? draft.startedAt),
              })}
            </Text>
          </View>
          <ElapsedTime
            draft={draft}
            variant="timer"
            color={isRunning ? "textPrimary" : "textSecondary"}
          />
          <SessionSpot
            spotId={draft.spotId}
            coordinates={lat === null || lng === null ? null : { lat, lng }}
            onChange={spotMutation.mutate}
          />
        </View>
        <AttachedChallenge challengeId={draft.challengeId} onChange={challengeMutation.mutate} />
        <PhotoGrid sessionId={draft.id} startedAt={draft.startedAt} variant="timer" />
      </ScreenScroll>
      <TimerControls draft={draft} />
    </>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  clock: { alignItems: "center", gap: SPACING.xs, paddingTop: SPACING.xl },
  status: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
