import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Photo } from "@/domain/records/photo";
import { useToggleStar } from "@/shared/hooks/useToggleStar";
import { Icon } from "@/shared/ui/icon/Icon";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from "@/theme/layout.constant";

type StarButtonProps = { photo: Pick<Photo, "id" | "inPortfolio"> };

/** Sits over the top-right corner of its parent, which shows the photo. */
export const StarButton = ({ photo }: StarButtonProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const toggleStar = useToggleStar(photo);

  return (
    <Touchable
      role="checkbox"
      aria-label={t("photos.star.label")}
      aria-checked={photo.inPortfolio}
      onPress={toggleStar}
      style={styles.button}
    >
      <View style={styles.backing}>
        <Icon
          icon={Star}
          size={18}
          color={photo.inPortfolio ? "star" : "onPhotoOverlay"}
          isFilled={photo.inPortfolio}
        />
      </View>
    </Touchable>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    button: {
      position: "absolute",
      top: 0,
      right: 0,
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      alignItems: "flex-end",
      padding: SPACING.xs,
    },
    backing: { padding: 6, borderRadius: RADIUS.image, backgroundColor: colors.photoOverlay },
  });
