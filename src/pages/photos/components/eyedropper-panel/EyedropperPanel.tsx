import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { LocalPhoto } from "@/domain/records/photo";
import {
  PhotoThumbnails,
  THUMBNAIL_INSET,
} from "@/shared/components/photo-thumbnails/PhotoThumbnails";
import { SCREEN_GUTTER, SPACING } from "@/theme/layout.constant";
import { Eyedropper } from "../eyedropper/Eyedropper";
import { FittedFrame } from "../fitted-frame/FittedFrame";

type EyedropperPanelProps = {
  photo: LocalPhoto;
  photos: LocalPhoto[];
  onSelectPhoto: (index: number) => void;
  onPickColor: (color: string) => void;
};

/** The eyedropper on `photo`, above the thumbnails of the session's `photos`. */
export const EyedropperPanel = ({
  photo,
  photos,
  onSelectPhoto,
  onPickColor,
}: EyedropperPanelProps): ReactElement => (
  <View style={styles.panel}>
    <FittedFrame contentSize={photo}>
      {(size) => <Eyedropper key={photo.id} photo={photo} size={size} onPick={onPickColor} />}
    </FittedFrame>
    {photos.length > 1 && (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.thumbnails}
      >
        <PhotoThumbnails
          photos={photos}
          selectedIndex={photos.indexOf(photo)}
          onSelect={onSelectPhoto}
        />
      </ScrollView>
    )}
  </View>
);

const styles = StyleSheet.create({
  panel: { flex: 1, gap: SPACING.sm },
  strip: { flexGrow: 0 },
  thumbnails: { paddingHorizontal: SCREEN_GUTTER - THUMBNAIL_INSET },
});
