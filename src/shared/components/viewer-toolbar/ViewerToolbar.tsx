import { router } from "expo-router";
import Contrast from "lucide-react-native/icons/contrast";
import Share from "lucide-react-native/icons/share";
import Star from "lucide-react-native/icons/star";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { LocalPhoto } from "@/domain/records/photo";
import { ToolbarButton } from "@/shared/components/toolbar-button/ToolbarButton";
import { useSharePhoto } from "@/shared/hooks/useSharePhoto";
import { useToggleStar } from "@/shared/hooks/useToggleStar";
import { Divider } from "@/shared/ui/divider/Divider";
import { CONTENT_COLUMN, SPACING } from "@/theme/layout.constant";

type ViewerToolbarProps = {
  photo: LocalPhoto;
  /** The button between Star and Values. */
  editAction: ComponentProps<typeof ToolbarButton>;
  /** The caption above the buttons. */
  children: ReactNode;
};

export const ViewerToolbar = ({
  photo,
  editAction,
  children,
}: ViewerToolbarProps): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const toggleStar = useToggleStar(photo);
  const { sharePhoto, isSharing } = useSharePhoto();

  return (
    <View style={{ paddingBottom: insets.bottom }}>
      <View style={styles.caption}>{children}</View>
      <Divider />
      <View style={styles.buttons}>
        <ToolbarButton
          icon={Star}
          label={photo.inPortfolio ? t("photos.star.remove") : t("photos.star.add")}
          fillColor={photo.inPortfolio ? "star" : undefined}
          onPress={toggleStar}
        />
        <ToolbarButton {...editAction} />
        <ToolbarButton
          icon={Contrast}
          label={t("photos.values.title")}
          onPress={() => router.navigate(`/photos/${photo.id}/values`)}
        />
        <ToolbarButton
          icon={Share}
          label={t("photos.viewer.share")}
          isDisabled={isSharing}
          onPress={() => sharePhoto(photo)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  caption: { ...CONTENT_COLUMN, gap: SPACING.xs, paddingVertical: SPACING.md },
  buttons: { ...CONTENT_COLUMN, flexDirection: "row" },
});
