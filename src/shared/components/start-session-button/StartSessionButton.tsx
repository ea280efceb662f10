import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDraftQuery } from "@/shared/hooks/useDraftQuery";
import { useStartSession } from "@/shared/hooks/useStartSession";
import { Button } from "@/shared/ui/button/Button";
import { SCREEN_GUTTER, SPACING } from "@/theme/layout.constant";

/** The bottom padding that lets scroll content clear the button. */
export const START_BUTTON_CLEARANCE = 88;

/** Floats at the bottom right of its parent, except while a timer draft exists. */
export const StartSessionButton = (): ReactElement | null => {
  const { t } = useTranslation();
  const { data: timerDraft } = useDraftQuery("timer");
  const startSession = useStartSession();

  if (timerDraft !== null) {
    return null;
  }
  return (
    <Button
      label={t("sessions.start")}
      icon={Play}
      isIconFilled
      onPress={startSession}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: SCREEN_GUTTER,
    bottom: SPACING.lg,
    minHeight: 56,
    paddingHorizontal: 20,
    boxShadow: "0 4px 12px rgba(0, 0, 0, 0.25)",
  },
});
