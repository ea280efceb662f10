import isEqual from "lodash/isEqual";
import without from "lodash/without";
import Check from "lucide-react-native/icons/check";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { addSwatch } from "@/domain/palette/add-swatch";
import type { LocalPhoto } from "@/domain/records/photo";
import { MAX_SWATCH_COUNT } from "@/domain/records/session";
import { playHaptic } from "@/lib/haptics/play-haptic";
import { formatColorName } from "@/lib/i18n/format-color";
import { ColorGrid } from "@/shared/components/color-grid/ColorGrid";
import { EyedropperPanel } from "@/shared/components/eyedropper-panel/EyedropperPanel";
import { PaletteSlots } from "@/shared/components/palette-slots/PaletteSlots";
import { useConfirmDiscard } from "@/shared/hooks/useConfirmDiscard";
import { useSelectedPhoto } from "@/shared/hooks/useSelectedPhoto";
import { useSuggestPalette } from "@/shared/hooks/useSuggestPalette";
import { Button } from "@/shared/ui/button/Button";
import { Chip } from "@/shared/ui/chip/Chip";
import { ChipGroup } from "@/shared/ui/chip-group/ChipGroup";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Overlay } from "@/shared/ui/overlay/Overlay";
import { Screen } from "@/shared/ui/screen/Screen";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { ScreenHeader } from "@/shared/ui/screen-header/ScreenHeader";
import { Section } from "@/shared/ui/section/Section";
import { Text } from "@/shared/ui/text/Text";
import { CONTENT_COLUMN, SPACING } from "@/theme/layout.constant";

const COLOR_SOURCES = ["photo", "grid"] as const;

type PalettePickerProps = {
  photos: LocalPhoto[];
  initialPalette: string[];
  onConfirm: (palette: string[]) => void;
  onClose: () => void;
};

/** Fills the screen while mounted. It is an overlay because a route cannot return the palette. */
export const PalettePicker = ({
  photos,
  initialPalette,
  onConfirm,
  onClose,
}: PalettePickerProps): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const { photo, selectIndex } = useSelectedPhoto(photos);
  const [palette, setPalette] = useState(initialPalette);
  const [source, setSource] = useState<(typeof COLOR_SOURCES)[number]>(photo ? "photo" : "grid");
  const { suggestPalette, isSuggesting } = useSuggestPalette(palette, setPalette);
  const sourcePhoto = source === "photo" ? photo : undefined;
  const isFull = palette.length >= MAX_SWATCH_COUNT;

  const addColor = (color: string): void => {
    playHaptic("selection");
    setPalette((currentPalette) => addSwatch(currentPalette, color));
    AccessibilityInfo.announceForAccessibility(
      isFull ? t("palette.full") : t("palette.added", { name: formatColorName(color) }),
    );
  };

  const confirmPalette = (): void => {
    onConfirm(palette);
    onClose();
  };

  const requestClose = async (): Promise<void> => {
    if (isEqual(palette, initialPalette) || (await confirmDiscard())) {
      onClose();
    }
  };

  return (
    <Overlay accessibilityLabel={t("palette.pick")} onDismiss={requestClose}>
      <Screen>
        <ScreenHeader title={t("palette.pick")} exitType="close" onExit={requestClose}>
          <IconButton icon={Check} accessibilityLabel={t("common.done")} onPress={confirmPalette} />
        </ScreenHeader>
        {photo && (
          <View style={styles.sources}>
            <ChipGroup isScrollable>
              {COLOR_SOURCES.map((name) => (
                <Chip
                  key={name}
                  role="radio"
                  label={t(`palette.sources.${name}`)}
                  isSelected={name === source}
                  onPress={() => setSource(name)}
                />
              ))}
            </ChipGroup>
          </View>
        )}
        {sourcePhoto ? (
          <EyedropperPanel
            photo={sourcePhoto}
            photos={photos}
            onSelectPhoto={selectIndex}
            onPickColor={addColor}
          />
        ) : (
          <ColorGrid
            palette={palette}
            onAdd={addColor}
            onRemove={(color) => setPalette(without(palette, color))}
          />
        )}
        <View style={[styles.palette, !sourcePhoto && { marginBottom: insets.bottom }]}>
          <Section
            title={t("palette.title")}
            detail={t("palette.count", { swatchCount: palette.length, maxCount: MAX_SWATCH_COUNT })}
          >
            <PaletteSlots palette={palette} onChange={setPalette} />
            <Text
              variant="caption"
              color={isFull ? "warning" : "textSecondary"}
              maxFontSizeMultiplier={1.3}
            >
              {isFull ? t("palette.full") : t(`palette.hints.${source}`)}
            </Text>
          </Section>
        </View>
        {sourcePhoto && (
          <ScreenFooter>
            <Button
              label={t("palette.suggest")}
              variant="secondary"
              icon={WandSparkles}
              isLoading={isSuggesting}
              isDisabled={isFull}
              onPress={() => suggestPalette(sourcePhoto)}
            />
          </ScreenFooter>
        )}
      </Screen>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  sources: { ...CONTENT_COLUMN, paddingBottom: SPACING.sm },
  palette: { ...CONTENT_COLUMN, paddingVertical: SPACING.md },
});
