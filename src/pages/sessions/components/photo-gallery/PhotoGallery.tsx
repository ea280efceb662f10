import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSessionPhotosQuery } from "@/lib/photos/photo-queries";
import {
  PhotoThumbnails,
  THUMBNAIL_INSET,
  THUMBNAIL_SIZE,
} from "@/shared/components/photo-thumbnails/PhotoThumbnails";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { UploadStatus } from "@/shared/components/upload-status/UploadStatus";
import { useSelectedPhoto } from "@/shared/hooks/useSelectedPhoto";
import { Skeleton } from "@/shared/ui/skeleton/Skeleton";
import { SCREEN_GUTTER, SPACING } from "@/theme/layout.constant";
import { AddPhotoButton } from "../add-photo-button/AddPhotoButton";
import { GalleryPhoto } from "../gallery-photo/GalleryPhoto";
import { ImportFailures } from "../import-failures/ImportFailures";

type PhotoGalleryProps = {
  sessionId: string;
  /** Drawn instead of the photo when the session has none. */
  emptyState: ReactElement;
};

/** A saved session's photos. The large one extends through the screen's gutters. */
export const PhotoGallery = ({ sessionId, emptyState }: PhotoGalleryProps): ReactElement => {
  const query = useSessionPhotosQuery(sessionId);
  const { photo, index, selectIndex } = useSelectedPhoto(query.data ?? []);

  const skeleton = (
    <View style={styles.fullBleed}>
      <Skeleton aspectRatio={4 / 3} />
    </View>
  );

  return (
    <QueryContent query={query} skeleton={skeleton}>
      {(photos) => (
        <View style={styles.gallery}>
          <View style={styles.fullBleed}>
            {photo ? <GalleryPhoto photo={photo} photos={photos} /> : emptyState}
          </View>
          <View style={styles.thumbnails}>
            <PhotoThumbnails photos={photos} selectedIndex={index} onSelect={selectIndex} />
            <AddPhotoButton
              sessionId={sessionId}
              photoCount={photos.length}
              isCompact={photo !== undefined}
              style={[styles.addButton, photo === undefined && styles.wideAddButton]}
            />
            {photo && (
              <View style={styles.uploadStatus}>
                <UploadStatus photos={photos} />
              </View>
            )}
          </View>
          <ImportFailures sessionId={sessionId} />
        </View>
      )}
    </QueryContent>
  );
};

const styles = StyleSheet.create({
  gallery: { gap: SPACING.sm },
  fullBleed: { marginHorizontal: -SCREEN_GUTTER },
  thumbnails: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginHorizontal: -THUMBNAIL_INSET,
  },
  addButton: { minWidth: THUMBNAIL_SIZE, minHeight: THUMBNAIL_SIZE, margin: THUMBNAIL_INSET },
  wideAddButton: { flex: 1, flexDirection: "row" },
  uploadStatus: { marginLeft: "auto", padding: THUMBNAIL_INSET },
});
