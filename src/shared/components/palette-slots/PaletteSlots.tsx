import range from "lodash/range";
import without from "lodash/without";
import Pipette from "lucide-react-native/icons/pipette";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_SWATCH_COUNT } from "@/domain/records/session";
import { formatColorName } from "@/lib/i18n/format-color";
import { SWATCH_HEIGHT, Swatch } from "@/shared/components/swatch/Swatch";
import { Icon } from "@/shared/ui/icon/Icon";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { BORDER_WIDTH, RADIUS, SPACING } from "@/theme/layout.constant";

type PaletteSlotsProps = {
  palette: string[];
  onChange: (palette: string[]) => void;
  /** Makes the first free slot a button. */
  onAdd?: () => void;
};

/** A palette's swatches, each removed by a tap, and its free slots. */
export const PaletteSlots = ({ palette, onChange, onAdd }: PaletteSlotsProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  const renderSlot = (slotIndex: number): ReactElement => {
    const color = palette[slotIndex];
    if (color !== undefined) {
      return (
        <Touchable
          key={slotIndex}
          aria-label={t("palette.remove", { name: formatColorName(color) })}
          onPress={() => onChange(without(palette, color))}
          style={styles.slot}
        >
          <Swatch color={color} badgeIcon={X} />
        </Touchable>
      );
    }
    if (onAdd && slotIndex === palette.length) {
      return (
        <Touchable
          key={slotIndex}
          aria-label={t("palette.pick")}
          onPress={onAdd}
          style={styles.slot}
        >
          <View style={[styles.freeSlot, styles.addSlot]}>
            <Icon icon={Pipette} color="accent" />
          </View>
        </Touchable>
      );
    }
    return (
      <View key={slotIndex} style={styles.slot}>
        <View style={[styles.freeSlot, onAdd && styles.faintSlot]} />
      </View>
    );
  };

  return <View style={styles.row}>{range(MAX_SWATCH_COUNT).map(renderSlot)}</View>;
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    row: { flexDirection: "row", marginHorizontal: -SPACING.xs },
    // Padding instead of a gap keeps each touch target 44 points wide on a narrow phone.
    slot: { flex: 1, paddingHorizontal: SPACING.xs },
    freeSlot: {
      height: SWATCH_HEIGHT,
      alignItems: "center",
      justifyContent: "center",
      borderWidth: BORDER_WIDTH,
      borderStyle: "dashed",
      borderColor: colors.outline,
      borderRadius: RADIUS.control,
    },
    addSlot: { borderColor: colors.accent },
    faintSlot: { borderColor: colors.divider },
  });
