import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { selectCoverPhoto } from "@/domain/photos/cover-photo";
import type { SessionPreview } from "@/domain/sessions/session-preview";
import { formatSessionTitle } from "@/lib/i18n/format-session";
import { SessionCover } from "@/shared/components/session-cover/SessionCover";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { Text } from "@/shared/ui/text/Text";

export const SessionDetail = ({ preview }: { preview: SessionPreview }): ReactElement => {
  const { t } = useTranslation();
  const { session } = preview;

  return (
    <ScreenScroll>
      <SessionCover
        session={session}
        coverPhoto={selectCoverPhoto(preview.photos)}
        style={styles.cover}
      />
      <Text role="heading" variant="name">
        {formatSessionTitle(session)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {preview.spotName ?? t("common.noSpot")}
      </Text>
      {session.notes !== "" && <Text selectable>{session.notes}</Text>}
    </ScreenScroll>
  );
};

const styles = StyleSheet.create({ cover: { height: 180 } });
