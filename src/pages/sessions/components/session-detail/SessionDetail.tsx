import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SessionPreview } from "@/domain/sessions/session-preview";
import { formatColorName } from "@/lib/i18n/format-color";
import { PaletteStrip } from "@/shared/components/palette-strip/PaletteStrip";
import { SessionCover } from "@/shared/components/session-cover/SessionCover";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { LinkButton } from "@/shared/ui/link-button/LinkButton";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Text } from "@/shared/ui/text/Text";
import { SCREEN_GUTTER, SPACING } from "@/theme/layout.constant";
import { useDeleteSession } from "../../hooks/useDeleteSession";
import { PhotoGallery } from "../photo-gallery/PhotoGallery";
import { SessionHeading } from "../session-heading/SessionHeading";
import { SessionStats } from "../session-stats/SessionStats";
import { SessionTags } from "../session-tags/SessionTags";

export const SessionDetail = ({ preview }: { preview: SessionPreview }): ReactElement => {
  const { t } = useTranslation();
  const { session } = preview;
  const requestDelete = useDeleteSession(session.id, navigateBack);
  const colorNames = session.palette.map(formatColorName).join(", ");

  return (
    <ScreenScroll contentContainerStyle={styles.content}>
      <PhotoGallery
        sessionId={session.id}
        emptyState={<SessionCover session={session} coverPhoto={null} style={styles.cover} />}
      />
      <SessionHeading preview={preview} />
      <SessionStats preview={preview} />
      {session.palette.length > 0 && (
        <View accessible role="img" aria-label={t("sessions.detail.palette", { colorNames })}>
          <PaletteStrip palette={session.palette} style={styles.palette} />
        </View>
      )}
      <SessionTags session={session} />
      {session.notes !== "" && <Text selectable>{session.notes}</Text>}
      <LinkButton
        label={t("sessions.delete.action")}
        color="error"
        onPress={requestDelete}
        style={styles.deleteButton}
      />
    </ScreenScroll>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  cover: { height: 160, marginHorizontal: SCREEN_GUTTER },
  palette: { height: 36 },
  deleteButton: { alignSelf: "center", marginTop: "auto" },
});
