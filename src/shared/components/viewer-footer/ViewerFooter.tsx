import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { LocalPhoto } from "@/domain/records/photo";
import { usePhotoUri } from "@/lib/photos/usePhotoUri";
import { useIsOnline } from "@/shared/hooks/useIsOnline";
import { Banner } from "@/shared/ui/banner/Banner";
import { Toast } from "@/shared/ui/toast/Toast";
import { hideToast, useToastState } from "@/shared/ui/toast-host/toast-store";
import { CONTENT_COLUMN, SPACING } from "@/theme/layout.constant";

type ViewerFooterProps = { photo: LocalPhoto; children: ReactNode };

/** Downloads the photo on show, and repeats the current toast, which the viewer's modal covers. */
export const ViewerFooter = ({ photo, children }: ViewerFooterProps): ReactElement => {
  const { t } = useTranslation();
  const { content: toast } = useToastState();
  const isOnline = useIsOnline();
  const isUploaded = photo.uploadState === "done";
  const unavailableReason = isUploaded ? "offline" : "notUploaded";
  // Starts the download, which sets filePath when it ends and is retried when it fails.
  usePhotoUri(photo, "full");

  return (
    <View testID="viewer-footer">
      {photo.filePath === null && (
        <View style={styles.notice}>
          {isUploaded && isOnline ? (
            <Banner icon={CloudDownload} tone="accent" title={t("photos.viewer.downloading")} />
          ) : (
            <Banner icon={CloudOff} title={t(`photos.errors.${unavailableReason}`)} />
          )}
        </View>
      )}
      {toast && (
        <View style={styles.notice}>
          <Toast {...toast} onDismiss={hideToast} />
        </View>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ notice: { ...CONTENT_COLUMN, paddingBottom: SPACING.sm } });
