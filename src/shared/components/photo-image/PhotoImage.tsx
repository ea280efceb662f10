import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import type { LocalPhoto, PhotoSize } from "@/domain/records/photo";
import { usePhotoUri } from "@/lib/photos/usePhotoUri";
import { PhotoPlaceholder } from "@/shared/components/photo-placeholder/PhotoPlaceholder";
import { RADIUS } from "@/theme/layout.constant";

const FADE_DURATION_MS = 120;

type PhotoImageProps = {
  photo: LocalPhoto;
  size: PhotoSize;
  contentFit?: "cover" | "contain";
  /** Must give the image its dimensions. */
  style: StyleProp<ViewStyle>;
  /** Omit it when the enclosing control has the label. */
  accessibilityLabel?: string;
};

export const PhotoImage = ({
  photo,
  size,
  contentFit = "cover",
  style,
  accessibilityLabel,
}: PhotoImageProps): ReactElement => {
  const { uri, isLoading } = usePhotoUri(photo, size);
  const [unreadableUri, setUnreadableUri] = useState<string>();
  const hasLabel = accessibilityLabel !== undefined;

  return (
    <View
      accessible={hasLabel}
      role={hasLabel ? "img" : undefined}
      aria-label={accessibilityLabel}
      style={[styles.frame, style]}
    >
      {uri === null || uri === unreadableUri ? (
        <PhotoPlaceholder photo={photo} isLoading={isLoading} hasCaption={size === "full"} />
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={photo.id}
          contentFit={contentFit}
          // The source is already a file; a disk cache would keep a copy after its deletion.
          cachePolicy="memory"
          transition={FADE_DURATION_MS}
          accessibilityLabel=""
          onError={() => setUnreadableUri(uri)}
          style={styles.image}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: RADIUS.image },
  // Touches and drags belong to the enclosing control.
  image: { flex: 1, pointerEvents: "none" },
});
