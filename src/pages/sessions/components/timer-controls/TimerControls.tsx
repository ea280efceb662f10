import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SessionDraft } from "@/domain/records/session";
import { isTooShortToSave } from "@/domain/sessions/timer";
import { setTimerPaused, stopTimer } from "@/lib/database/repositories/session-timer-repository";
import { useLocalMutation } from "@/lib/queries/local-mutation";
import { Button } from "@/shared/ui/button/Button";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";
import { SPACING } from "@/theme/layout.constant";
import { useDiscardDraft } from "../../hooks/useDiscardDraft";

export const TimerControls = ({ draft }: { draft: SessionDraft }): ReactElement => {
  const { t } = useTranslation();
  const pauseMutation = useLocalMutation(setTimerPaused);
  const stopMutation = useLocalMutation(stopTimer);
  const requestDiscard = useDiscardDraft(draft.id);
  const isLargeText = useIsLargeText();
  const isPaused = draft.pausedAt !== null;

  const endSession = (): void => {
    if (isTooShortToSave(draft, new Date())) {
      void requestDiscard({
        title: t("sessions.timer.tooShort.title"),
        message: t("sessions.timer.tooShort.message"),
        cancelLabel: t("sessions.timer.tooShort.cancel"),
      });
    } else {
      stopMutation.mutate();
    }
  };

  return (
    <ScreenFooter>
      <View style={isLargeText ? styles.column : styles.row}>
        <Button
          label={t(isPaused ? "sessions.timer.resume" : "sessions.timer.pause")}
          icon={isPaused ? Play : Pause}
          variant="secondary"
          size="large"
          onPress={() => pauseMutation.mutate(!isPaused)}
          style={!isLargeText && styles.rowButton}
        />
        <Button
          label={t("sessions.timer.end")}
          icon={Square}
          isIconFilled
          size="large"
          onPress={endSession}
          style={!isLargeText && styles.rowButton}
        />
      </View>
    </ScreenFooter>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md },
  column: { gap: SPACING.sm },
  rowButton: { flex: 1, paddingHorizontal: SPACING.xs },
});
