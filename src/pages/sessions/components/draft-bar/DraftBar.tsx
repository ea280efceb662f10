import { router } from "expo-router";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Pause from "lucide-react-native/icons/pause";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SessionDraft } from "@/domain/records/session";
import { getTimerState } from "@/domain/sessions/timer";
import { useDraftQuery } from "@/shared/hooks/useDraftQuery";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { CONTENT_COLUMN, SPACING } from "@/theme/layout.constant";
import { ElapsedTime } from "../elapsed-time/ElapsedTime";

const STATE_ICONS = { running: Timer, paused: Pause, ended: PencilLine };
// The bar is fixed above the tab bar, so a second line would take space from every tab.
const MAX_FONT_SCALE = 1.4;

/** Leads back to the unsaved session of `origin`, if there is one. */
export const DraftBar = ({ origin }: Pick<SessionDraft, "origin">): ReactElement | null => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { data: draft } = useDraftQuery(origin);

  if (!draft) {
    return null;
  }
  const state = getTimerState(draft);
  const color = state === "running" ? "onAccent" : "accent";

  return (
    <Touchable
      onPress={() => router.navigate(state === "ended" ? `/drafts/${origin}` : "/timer")}
      style={[styles.bar, state === "running" && styles.runningBar]}
    >
      <View style={styles.content}>
        <Icon icon={STATE_ICONS[state]} color={color} />
        <Text
          variant="label"
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.label}
        >
          {t(origin === "past" ? "sessions.bar.past" : `sessions.bar.${state}`)}
        </Text>
        {state === "ended" ? (
          <Text variant="captionLabel" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t("sessions.bar.finish")}
          </Text>
        ) : (
          <ElapsedTime draft={draft} variant="heading" color={color} />
        )}
        <Icon icon={ChevronUp} color={color} />
      </View>
    </Touchable>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    bar: {
      borderTopWidth: 1,
      borderTopColor: colors.background,
      backgroundColor: colors.accentMuted,
    },
    runningBar: { backgroundColor: colors.accent },
    content: {
      ...CONTENT_COLUMN,
      minHeight: 52,
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.sm,
      paddingVertical: SPACING.xs,
    },
    label: { flex: 1 },
  });
