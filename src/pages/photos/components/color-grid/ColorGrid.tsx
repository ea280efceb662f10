import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { PAINT_FAMILIES } from "@/domain/palette/paint-colors";
import { Swatch } from "@/shared/components/swatch/Swatch";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { CONTENT_COLUMN, SPACING } from "@/theme/layout.constant";

type ColorGridProps = {
  palette: string[];
  onAdd: (color: string) => void;
  onRemove: (color: string) => void;
};

/** A row of paints for each family. A row's caption names the paints chosen from it. */
export const ColorGrid = ({ palette, onAdd, onRemove }: ColorGridProps): ReactElement => {
  const { t } = useTranslation();

  const renderFamily = (family: (typeof PAINT_FAMILIES)[number]): ReactElement => {
    const paints = family.paints.map(({ id, hex }) => ({
      hex,
      name: t(`palette.paints.${id}`),
      isSelected: palette.includes(hex),
    }));
    const selectedNames = paints.filter(({ isSelected }) => isSelected).map(({ name }) => name);
    const hasSelection = selectedNames.length > 0;

    return (
      <View key={family.id} style={styles.family}>
        <Text
          variant="metadata"
          color={hasSelection ? "accent" : "textSecondary"}
          numberOfLines={1}
        >
          {hasSelection ? selectedNames.join(", ") : t(`palette.families.${family.id}`)}
        </Text>
        <View style={styles.row}>
          {paints.map(({ hex, name, isSelected }) => (
            <Touchable
              key={hex}
              role="checkbox"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => (isSelected ? onRemove(hex) : onAdd(hex))}
              style={styles.cell}
            >
              <Swatch color={hex} badgeIcon={isSelected ? Check : undefined} />
            </Touchable>
          ))}
        </View>
      </View>
    );
  };

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {PAINT_FAMILIES.map(renderFamily)}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACING.md, paddingBottom: SPACING.md },
  family: { gap: SPACING.xs },
  row: { flexDirection: "row", gap: SPACING.xs },
  cell: { flex: 1 },
});
