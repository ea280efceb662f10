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
import { useAppTheme } from "@/theme/hooks/useAppTheme";
import { CONTENT_COLUMN, SPACING } from "@/theme/layout.constant";
import { ElapsedTime } from "../elapsed-time/ElapsedTime";

const STATE_ICONS = { running: Timer, paused: Pause, ended: PencilLine };

/** Leads back to the unsaved session of `origin`, if there is one. */
export const DraftBar = ({ origin }: Pick<SessionDraft, "origin">): ReactElement | null => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { data: draft } = useDraftQuery(origin);

  if (!draft) {
    return null;
  }
  const state = getTimerState(draft);
  const color = state === "running" ? "onAccent" : "accent";

  return (
    <Touchable
      onPress={() => router.navigate(state === "ended" ? `/drafts/${origin}` : "/timer")}
      style={{ backgroundColor: state === "running" ? colors.accent : colors.accentMuted }}
    >
      <View style={styles.content}>
        <Icon icon={STATE_ICONS[state]} color={color} />
        <Text variant="label" color={color} style={styles.label}>
          {t(`sessions.bar.${state}`)}
        </Text>
        {state === "ended" ? (
          <Text variant="captionLabel" color={color}>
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

const styles = StyleSheet.create({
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
