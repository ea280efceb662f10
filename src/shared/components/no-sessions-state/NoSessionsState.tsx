import CloudDownload from "lucide-react-native/icons/cloud-download";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsOnline } from "@/shared/hooks/useIsOnline";
import { useIsRestoredQuery } from "@/shared/hooks/useIsRestoredQuery";
import { useLogPastSession } from "@/shared/hooks/useLogPastSession";
import { EaselIllustration } from "@/shared/ui/easel-illustration/EaselIllustration";
import { EmptyState } from "@/shared/ui/empty-state/EmptyState";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { SketchesIllustration } from "@/shared/ui/sketches-illustration/SketchesIllustration";
import { SPACING } from "@/theme/layout.constant";

/** Until this device's first pull ends, an empty table does not mean an empty account. */
export const NoSessionsState = (): ReactElement | null => {
  const { t } = useTranslation();
  const { data: isRestored } = useIsRestoredQuery();
  const isOnline = useIsOnline();
  const logPastSession = useLogPastSession();

  if (isRestored === undefined) {
    return null;
  }
  if (!isRestored) {
    return (
      <EmptyState
        illustration={<EaselIllustration icon={CloudDownload} />}
        title={t("sessions.restoring.title")}
        message={t(isOnline ? "sessions.restoring.message" : "sessions.restoring.offlineMessage")}
      />
    );
  }
  return (
    <View style={styles.column}>
      <EmptyState
        illustration={<SketchesIllustration />}
        title={t("sessions.empty.title")}
        message={t("sessions.empty.message")}
      >
        <LinkButton label={t("sessions.logPast")} onPress={logPastSession} style={styles.link} />
      </EmptyState>
    </View>
  );
};

const styles = StyleSheet.create({
  column: { maxWidth: 320, flexGrow: 1, alignSelf: "center" },
  link: { marginVertical: -SPACING.md },
});
