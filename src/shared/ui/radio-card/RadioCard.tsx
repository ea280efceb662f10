import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import { ListRow, type ListRowProps } from "@/shared/ui/list-row/ListRow";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { SPACING } from "@/theme/layout.constant";
import { getSelectedStyle, getSurfaceStyle } from "@/theme/surface-style";

type RadioCardProps = Pick<ListRowProps, "label" | "icon" | "description"> & {
  isSelected: boolean;
  onPress: () => void;
};

export const RadioCard = ({ isSelected, onPress, ...rowProps }: RadioCardProps): ReactElement => {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <ListRow {...rowProps}>{isSelected && <Icon icon={Check} color="accent" />}</ListRow>
    </Touchable>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: {
      ...getSurfaceStyle(colors),
      paddingHorizontal: SPACING.lg,
    },
    selectedCard: getSelectedStyle(colors),
  });
