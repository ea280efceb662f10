import without from "lodash/without";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import { type Dispatch, type ReactElement, type SetStateAction, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { addSwatch } from "@/domain/palette/add-swatch";
import type { LocalPhoto } from "@/domain/records/photo";
import { MAX_SWATCH_COUNT } from "@/domain/records/session";
import { playHaptic } from "@/lib/haptics/play-haptic";
import { formatColorName } from "@/lib/i18n/format-color";
import { PaletteSlots } from "@/shared/components/palette-slots/PaletteSlots";
import { useSelectedPhoto } from "@/shared/hooks/useSelectedPhoto";
import { useSuggestPalette } from "@/shared/hooks/useSuggestPalette";
import { Button } from "@/shared/ui/button/Button";
import { Chip } from "@/shared/ui/chip/Chip";
import { ChipGroup } from "@/shared/ui/chip-group/ChipGroup";
import { Divider } from "@/shared/ui/divider/Divider";
import { ScreenFooter } from "@/shared/ui/screen-footer/ScreenFooter";
import { Section } from "@/shared/ui/section/Section";
import { Text } from "@/shared/ui/text/Text";
import { CONTENT_COLUMN, SPACING } from "@/theme/layout.constant";
import { ColorGrid } from "../color-grid/ColorGrid";
import { EyedropperPanel } from "../eyedropper-panel/EyedropperPanel";

const COLOR_SOURCES = ["photo", "grid"] as const;

type PalettePickerProps = {
  photos: LocalPhoto[];
  palette: string[];
  setPalette: Dispatch<SetStateAction<string[]>>;
};

export const PalettePicker = ({
  photos,
  palette,
  setPalette,
}: PalettePickerProps): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { photo, selectIndex } = useSelectedPhoto(photos);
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

  return (
    <>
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
      {!sourcePhoto && <Divider />}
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
    </>
  );
};

const styles = StyleSheet.create({
  sources: { ...CONTENT_COLUMN, paddingBottom: SPACING.sm },
  palette: { ...CONTENT_COLUMN, paddingVertical: SPACING.md },
});
