import Camera from "lucide-react-native/icons/camera";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { PLAN_LIMITS } from "@/domain/premium/plan-limits";
import { useImportStatus } from "@/lib/photos/editing/import-status";
import { useServices } from "@/lib/services/ServicesContext";
import { usePremiumGate } from "@/shared/hooks/usePremiumGate";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { showToast } from "@/shared/ui/toast-host/toast-store";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { BORDER_WIDTH, RADIUS, SPACING } from "@/theme/layout.constant";
import { type PhotosAddedHandler, useAddPhotos } from "../../hooks/useAddPhotos";
import { ImportIndicator } from "../import-indicator/ImportIndicator";
import { PhotoSourceSheet } from "../photo-source-sheet/PhotoSourceSheet";

const MAX_PHOTO_COUNT = PLAN_LIMITS.premium.photosPerSession;

type AddPhotoButtonProps = {
  sessionId: string;
  photoCount: number;
  /** Shows the icon alone. */
  isCompact?: boolean;
  /** Sets the button's size. */
  style: StyleProp<ViewStyle>;
  onPhotosAdded?: PhotosAddedHandler;
};

/** Checks the photo limit, offers the camera and the library, and shows the import's progress. */
export const AddPhotoButton = ({
  sessionId,
  photoCount,
  isCompact = false,
  style,
  onPhotosAdded,
}: AddPhotoButtonProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { imagePicker } = useServices();
  const { requireCapacity } = usePremiumGate();
  const { progress } = useImportStatus(sessionId);
  const addPhotos = useAddPhotos(sessionId, onPhotosAdded);
  const [offeredCount, setOfferedCount] = useState(0);

  const offerSources = async (): Promise<void> => {
    if (photoCount >= MAX_PHOTO_COUNT) {
      showToast({ message: t("photos.add.sessionFull", { maxCount: MAX_PHOTO_COUNT }) });
    } else {
      setOfferedCount(await requireCapacity("photosPerSession", photoCount));
    }
  };

  if (progress !== null) {
    return <ImportIndicator {...progress} isCompact={isCompact} style={[styles.tile, style]} />;
  }
  return (
    <>
      <Touchable
        aria-label={t("photos.add.label")}
        onPress={offerSources}
        style={[styles.tile, styles.outline, style]}
      >
        <Icon icon={Camera} size={isCompact ? 20 : 26} color="accent" />
        {!isCompact && (
          <Text variant="captionLabel" color="accent" align="center" maxFontSizeMultiplier={1.3}>
            {t("photos.add.label")}
          </Text>
        )}
      </Touchable>
      {offeredCount > 0 && (
        <PhotoSourceSheet
          maxCount={offeredCount}
          onSelectCamera={() => addPhotos(imagePicker.takePhoto)}
          onSelectLibrary={() => addPhotos(() => imagePicker.pickFromLibrary(offeredCount))}
          onClose={() => setOfferedCount(0)}
        />
      )}
    </>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    tile: {
      alignItems: "center",
      justifyContent: "center",
      rowGap: SPACING.xs,
      columnGap: SPACING.sm,
      borderRadius: RADIUS.control,
    },
    outline: { borderWidth: BORDER_WIDTH, borderStyle: "dashed", borderColor: colors.accent },
  });
