import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getSessionDate } from "@/domain/time/local-date";
import { formatDate, formatTime } from "@/lib/i18n/format-date";
import { formatSessionTitle } from "@/lib/i18n/format-session";
import type { SessionUpload } from "@/lib/sync/backup-details";
import { DatedTitle } from "@/shared/components/dated-title/DatedTitle";
import { PhotoImage } from "@/shared/components/photo-image/PhotoImage";
import { UploadStatus } from "@/shared/components/upload-status/UploadStatus";
import { useIsOnline } from "@/shared/hooks/useIsOnline";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { SPACING } from "@/theme/layout.constant";

export const UploadRow = ({ upload, session }: SessionUpload): ReactElement => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const title = formatSessionTitle(session);
  const { uploadFailure, nextUploadAt } = upload;
  const isRetryScheduled = isOnline && upload.uploadState === "pending" && nextUploadAt !== null;

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t("backup.openSession", { title })}
        onPress={() => router.navigate(`/sessions/${session.id}`)}
      >
        <PhotoImage photo={upload} size="thumbnail" style={styles.thumbnail} />
      </Touchable>
      <View style={styles.details}>
        <DatedTitle title={title} dateLabel={formatDate(getSessionDate(session), "dayMonth")} />
        {uploadFailure !== null && (
          <Text variant="caption" color="textSecondary">
            {t(`backup.uploadFailures.${uploadFailure}`)}
            {isRetryScheduled && ` ${t("backup.nextAttempt", { time: formatTime(nextUploadAt) })}`}
          </Text>
        )}
        <UploadStatus photos={[upload]} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.md },
  thumbnail: { width: 60, height: 60 },
  details: { flex: 1, gap: 2 },
});
