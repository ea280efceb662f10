import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { LocalPhoto } from "@/domain/records/photo";
import { usePhotoUri } from "@/lib/photos/usePhotoUri";
import { useIsOnline } from "@/shared/hooks/useIsOnline";
import { Banner } from "@/shared/ui/banner/Banner";
import { CONTENT_COLUMN, SPACING } from "@/theme/layout.constant";

/** Explains, over the bottom of its parent, why the full-size file is not on this device. */
export const DownloadNotice = ({ photo }: { photo: LocalPhoto }): ReactElement | null => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { uri, isLoading, isError } = usePhotoUri(photo, "full");
  const isUploaded = photo.uploadState === "done";
  const downloadFailure = isOnline ? "server" : "offline";
  const unavailableReason = isUploaded ? downloadFailure : "notUploaded";
  const hasPlaceholderCaption = uri === null && !isLoading;

  if (photo.filePath !== null || hasPlaceholderCaption) {
    return null;
  }
  return (
    <View style={styles.notice}>
      {isUploaded && isOnline && !isError ? (
        <Banner icon={CloudDownload} tone="accent" title={t("photos.viewer.downloading")} />
      ) : (
        <Banner icon={CloudOff} title={t(`photos.errors.${unavailableReason}`)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { ...CONTENT_COLUMN, position: "absolute", bottom: SPACING.sm, pointerEvents: "none" },
});
