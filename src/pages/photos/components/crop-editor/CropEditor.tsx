import isEqual from "lodash/isEqual";
import RotateCwSquare from "lucide-react-native/icons/rotate-cw-square";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EMPTY_EDIT, getCropRect, getRotatedSize, rotateClockwise } from "@/domain/photos/crop";
import { playHaptic } from "@/lib/haptics/play-haptic";
import { PhotoImage } from "@/shared/components/photo-image/PhotoImage";
import { ToolbarButton } from "@/shared/components/toolbar-button/ToolbarButton";
import { useDiscardGuard } from "@/shared/hooks/useDiscardGuard";
import { Button } from "@/shared/ui/button/Button";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { Text } from "@/shared/ui/text/Text";
import { CONTENT_COLUMN, SPACING } from "@/theme/layout.constant";
import type { CropSource } from "../../hooks/useCropSourceQuery";
import { useSaveCropMutation } from "../../hooks/useSaveCropMutation";
import { CropOverlay } from "../crop-overlay/CropOverlay";
import { FittedFrame } from "../fitted-frame/FittedFrame";

export const CropEditor = ({ source }: { source: CropSource }): ReactElement => {
  const { t } = useTranslation();
  const [edit, setEdit] = useState(EMPTY_EDIT);
  const hasChanges = !isEqual(edit, EMPTY_EDIT);
  const { leaveScreen } = useDiscardGuard(hasChanges);
  const saveMutation = useSaveCropMutation(source);
  const { photo } = source;
  const { width, height } = getCropRect(photo, edit);

  const saveEdit = (): void =>
    saveMutation.mutate(edit, {
      onSuccess: () => {
        playHaptic("success");
        leaveScreen();
      },
    });

  return (
    <>
      <View style={styles.canvas}>
        <FittedFrame contentSize={getRotatedSize(photo, edit.rotationDegrees)}>
          {(size) => (
            <View style={styles.frame}>
              <PhotoImage
                photo={photo}
                size="full"
                accessibilityLabel={t("photos.crop.image")}
                style={{
                  ...getRotatedSize(size, edit.rotationDegrees),
                  position: "absolute",
                  transform: [{ rotate: `${edit.rotationDegrees}deg` }],
                }}
              />
              <CropOverlay
                size={size}
                box={edit.box}
                onChange={(box) => setEdit({ ...edit, box })}
              />
            </View>
          )}
        </FittedFrame>
      </View>
      <View style={CONTENT_COLUMN}>
        <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
          {hasChanges ? t("photos.crop.replacesOriginal") : t("photos.crop.hint")}
        </Text>
        <View style={styles.tools}>
          <ToolbarButton
            icon={RotateCwSquare}
            label={t("photos.crop.rotate")}
            onPress={() => setEdit(rotateClockwise)}
          />
          <Text variant="metadata" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t("photos.crop.size", { width, height })}
          </Text>
          <ToolbarButton
            icon={Undo2}
            label={t("photos.crop.reset")}
            isDisabled={!hasChanges}
            onPress={() => setEdit(EMPTY_EDIT)}
          />
        </View>
      </View>
      <ScreenFooter>
        <Button
          label={t("photos.crop.save")}
          isDisabled={!hasChanges || saveMutation.isSuccess}
          isLoading={saveMutation.isPending}
          onPress={saveEdit}
        />
      </ScreenFooter>
    </>
  );
};

const styles = StyleSheet.create({
  // The padding keeps the handles clear of Android's back gesture at the screen's edges.
  canvas: { flex: 1, paddingHorizontal: SPACING.xxl, paddingVertical: SPACING.xl },
  frame: { flex: 1, alignItems: "center", justifyContent: "center" },
  tools: { flexDirection: "row", alignItems: "center" },
});
