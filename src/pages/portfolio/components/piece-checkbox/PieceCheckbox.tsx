import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Piece } from "@/domain/portfolio/piece";
import { PhotoImage } from "@/shared/components/photo-image/PhotoImage";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { BORDER_WIDTH, RADIUS, SPACING } from "@/theme/layout.constant";
import { formatPieceTitle } from "../../format-piece";

type PieceCheckboxProps = { piece: Piece; isChecked: boolean; onPress: () => void };

export const PieceCheckbox = ({ piece, isChecked, onPress }: PieceCheckboxProps): ReactElement => {
  const styles = useStyles(createStyles);
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress} style={styles.cell}>
      <PhotoImage photo={piece} size="thumbnail" style={styles.image} />
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon icon={Check} size={18} color="onAccent" />}
      </View>
      <Text variant="footnote" color={isChecked ? "accent" : "textSecondary"} numberOfLines={1}>
        {formatPieceTitle(piece)}
      </Text>
    </Touchable>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    cell: { gap: SPACING.xs, padding: SPACING.xs, paddingBottom: SPACING.sm },
    image: { aspectRatio: 1, borderRadius: RADIUS.image },
    box: {
      position: "absolute",
      top: 10,
      right: 10,
      width: 26,
      height: 26,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADIUS.control,
      borderWidth: BORDER_WIDTH,
      borderColor: colors.onPhotoOverlay,
      backgroundColor: colors.backdrop,
    },
    checkedBox: { backgroundColor: colors.accent },
  });
