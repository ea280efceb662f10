import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { fitInside } from "@/domain/photos/image-geometry";
import type { LocalPhoto } from "@/domain/records/photo";
import { PhotoImage } from "@/shared/components/photo-image/PhotoImage";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { RADIUS } from "@/theme/layout.constant";

const MAX_ARTWORK_PERCENT = 88;

type MountedArtworkProps = { photo: LocalPhoto; mountAspectRatio: number };

/** The uncropped artwork, centered on a mount that fills the available width. */
export const MountedArtwork = ({ photo, mountAspectRatio }: MountedArtworkProps): ReactElement => {
  const styles = useStyles(createStyles);
  const widthFraction = fitInside(photo, { width: 1, height: 1 / mountAspectRatio }).width;

  return (
    <View style={[styles.mount, { aspectRatio: mountAspectRatio }]}>
      <View style={[styles.artwork, { width: `${widthFraction * MAX_ARTWORK_PERCENT}%` }]}>
        <PhotoImage
          photo={photo}
          size="thumbnail"
          contentFit="contain"
          style={{ aspectRatio: photo.width / photo.height }}
        />
      </View>
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    mount: {
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADIUS.image,
      backgroundColor: colors.surfaceMuted,
    },
    artwork: { boxShadow: "0 1px 4px rgba(0, 0, 0, 0.25)" },
  });
