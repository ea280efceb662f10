import { serializeHex } from "culori/fn";
import range from "lodash/range";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getStepGray, STEP_COUNTS, type ValueMode } from "@/domain/photos/value-matrices";
import { PaletteStrip } from "@/shared/components/palette-strip/PaletteStrip";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { SPACING } from "@/theme/layout.constant";
import { getSelectedStyle, getSurfaceStyle } from "@/theme/surface-style";

const GRAYSCALE_STEP_COUNT = 12;

type ValueModeOptionProps = { mode: ValueMode; isSelected: boolean; onSelect: () => void };

/** A radio button that shows its mode's value scale. */
export const ValueModeOption = ({
  mode,
  isSelected,
  onSelect,
}: ValueModeOptionProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const stepCount = mode === "grayscale" ? GRAYSCALE_STEP_COUNT : STEP_COUNTS[mode];
  const grays = range(stepCount)
    .map((step) => getStepGray(step, stepCount))
    .map((gray) => serializeHex({ mode: "rgb", r: gray, g: gray, b: gray }));

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <PaletteStrip palette={grays} style={styles.scale} />
      <Text
        variant="footnote"
        color={isSelected ? "accent" : "textPrimary"}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {t(`photos.values.modes.${mode}.label`)}
      </Text>
    </Touchable>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    option: { ...getSurfaceStyle(colors), flex: 1, gap: SPACING.xs, paddingVertical: SPACING.sm },
    selected: getSelectedStyle(colors),
    scale: {
      height: 24,
      gap: 0,
      marginHorizontal: SPACING.sm,
      borderWidth: 1,
      borderColor: colors.outline,
    },
  });
