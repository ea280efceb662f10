import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { LocalPhoto } from "@/domain/records/photo";
import { DownloadNotice } from "@/shared/components/download-notice/DownloadNotice";
import { PhotoPager } from "@/shared/components/photo-pager/PhotoPager";
import { ZoomViewer } from "@/shared/components/zoom-viewer/ZoomViewer";
import { Overlay } from "@/shared/ui/overlay/Overlay";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { ColorSchemeContext } from "@/theme/ColorSchemeContext";
import { COLORS } from "@/theme/colors.constant";

type PhotoViewerProps<T> = {
  photos: T[];
  initialIndex: number;
  onClose: () => void;
  /** One IconButton at the end of the header. */
  renderHeaderAction?: (photo: T) => ReactNode;
  /** Usually a ViewerToolbar. */
  renderFooter: (photo: T) => ReactNode;
};

/**
 * Shows each photo whole, between a header and a footer; pressing it opens the ZoomViewer. It is
 * open while mounted, except that it renders nothing while another route is focused.
 */
export const PhotoViewer = <T extends LocalPhoto>({
  photos,
  initialIndex,
  onClose,
  renderHeaderAction,
  renderFooter,
}: PhotoViewerProps<T>): ReactElement | null => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const [isZoomOpen, setIsZoomOpen] = useState(false);
  const index = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[index];
  const isEmpty = photos.length === 0;

  const closeViewer = useEffectEvent(onClose);
  useEffect(() => {
    if (isEmpty) {
      closeViewer();
    }
  }, [isEmpty]);

  useEffect(() => Keyboard.dismiss(), []);

  if (photo === undefined || !isFocused) {
    return null;
  }

  return (
    <ColorSchemeContext value="dark">
      <Overlay accessibilityLabel={t("photos.viewer.title")} onDismiss={onClose}>
        <StatusBar style="light" />
        <View style={[styles.viewer, { paddingTop: insets.top }]}>
          {isZoomOpen ? (
            <ZoomViewer
              photos={photos}
              currentPhoto={photo}
              onIndexChange={setSelectedIndex}
              onClose={() => setIsZoomOpen(false)}
            />
          ) : (
            <>
              <ScreenHeader
                title={t("photos.position", { number: index + 1, total: photos.length })}
                exitType="close"
                onExit={onClose}
              >
                {renderHeaderAction?.(photo)}
              </ScreenHeader>
              <View style={styles.content}>
                {/* The key realigns the scroll offset with `index` when a photo is removed. */}
                <PhotoPager
                  key={photos.length}
                  photos={photos}
                  initialIndex={index}
                  onIndexChange={setSelectedIndex}
                  onPress={() => setIsZoomOpen(true)}
                />
                <DownloadNotice photo={photo} />
              </View>
              {renderFooter(photo)}
            </>
          )}
        </View>
      </Overlay>
    </ColorSchemeContext>
  );
};

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: COLORS.dark.background },
  content: { flex: 1 },
});
