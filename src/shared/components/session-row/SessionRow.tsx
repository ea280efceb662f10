import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { selectCoverPhoto } from "@/domain/photos/cover-photo";
import type { SessionPreview } from "@/domain/sessions/session-preview";
import { getSessionDate } from "@/domain/time/local-date";
import { formatDate, formatShortDate } from "@/lib/i18n/format-date";
import { formatMinutes } from "@/lib/i18n/format-number";
import { formatSessionTitle } from "@/lib/i18n/format-session";
import { DatedTitle } from "@/shared/components/dated-title/DatedTitle";
import { PaletteStrip } from "@/shared/components/palette-strip/PaletteStrip";
import { SessionCover } from "@/shared/components/session-cover/SessionCover";
import { UploadStatus } from "@/shared/components/upload-status/UploadStatus";
import { useToday } from "@/shared/hooks/useToday";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { SPACING } from "@/theme/layout.constant";

const COVER_SIZE = 72;
const STATUS_LINE_HEIGHT = 20;

type SessionRowProps = {
  preview: SessionPreview;
  /** A timeline has no month headers, so its rows name the month instead of the spot. */
  isInTimeline?: boolean;
};

export const SessionRow = ({ preview, isInTimeline = false }: SessionRowProps): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const { session, photos, spotName } = preview;
  const date = getSessionDate(session);
  const hasFailedUpload = photos.some(({ uploadState }) => uploadState === "failed");
  const details = [
    t(`common.media.${session.medium}`),
    formatMinutes(session.durationMin),
    ...(isInTimeline ? [] : [spotName ?? t("common.noSpot")]),
  ];

  return (
    <View style={styles.row}>
      <Touchable onPress={() => router.navigate(`/sessions/${session.id}`)} style={styles.button}>
        <SessionCover
          session={session}
          coverPhoto={selectCoverPhoto(photos)}
          style={styles.cover}
        />
        <View style={[styles.text, hasFailedUpload && styles.textAboveStatus]}>
          <DatedTitle
            title={formatSessionTitle(session)}
            dateLabel={isInTimeline ? formatShortDate(date, today) : formatDate(date, "weekdayDay")}
          />
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {details.join(" · ")}
          </Text>
          {!hasFailedUpload && session.palette.length > 0 && (
            <PaletteStrip palette={session.palette} style={styles.palette} />
          )}
        </View>
      </Touchable>
      {hasFailedUpload && (
        <View style={styles.status}>
          <UploadStatus photos={photos} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  button: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  cover: { width: COVER_SIZE, height: COVER_SIZE },
  text: { flex: 1, gap: 2 },
  textAboveStatus: { paddingBottom: STATUS_LINE_HEIGHT },
  palette: { width: 96, height: 8, marginTop: 2 },
  // The retry button cannot be nested in the row's button, so it overlaps that button's last line.
  status: {
    alignSelf: "flex-start",
    marginTop: -STATUS_LINE_HEIGHT,
    marginLeft: COVER_SIZE + SPACING.md,
  },
});
