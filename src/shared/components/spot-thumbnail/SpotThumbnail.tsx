import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { LocalPhoto } from "@/domain/records/photo";
import type { SpotType } from "@/domain/records/spot";
import { PhotoImage } from "@/shared/components/photo-image/PhotoImage";
import { Icon } from "@/shared/ui/icon/Icon";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { RADIUS } from "@/theme/layout.constant";
import { SPOT_TYPE_ICONS } from "./spot-type-icons.constant";

const ICON_SIZE_RATIO = 0.5;

type SpotThumbnailProps = { spotType: SpotType; photo?: LocalPhoto | null; size: number };

/** A square of `photo`, or of the type's icon. */
export const SpotThumbnail = ({ spotType, photo, size }: SpotThumbnailProps): ReactElement => {
  const styles = useStyles(createStyles);
  const dimensions = { width: size, height: size };

  if (photo) {
    return <PhotoImage photo={photo} size="thumbnail" style={dimensions} />;
  }
  return (
    <View style={[styles.tile, dimensions]}>
      <Icon icon={SPOT_TYPE_ICONS[spotType]} size={size * ICON_SIZE_RATIO} color="accent" />
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    tile: {
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADIUS.image,
      backgroundColor: colors.accentMuted,
    },
  });
