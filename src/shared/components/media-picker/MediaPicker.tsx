import xor from "lodash/xor";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MEDIA, type Medium } from "@/domain/records/medium";
import { MediumMark } from "@/shared/components/medium-mark/MediumMark";
import { Icon } from "@/shared/ui/icon/Icon";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import type { Colors } from "@/theme/colors.constant";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";
import { useStyles } from "@/theme/hooks/useStyles";
import { SPACING } from "@/theme/layout.constant";
import { getSelectedStyle, getSurfaceStyle } from "@/theme/surface-style";

type MediaPickerProps = { selectedMedia: Medium[]; onChange: (media: Medium[]) => void };

export const MediaPicker = ({ selectedMedia, onChange }: MediaPickerProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.grid}>
      {MEDIA.map((medium) => {
        const isSelected = selectedMedia.includes(medium);
        return (
          <Touchable
            key={medium}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onChange(xor(selectedMedia, [medium]))}
            style={[
              styles.tile,
              isLargeText && styles.halfWidthTile,
              isSelected && styles.selectedTile,
            ]}
          >
            <View aria-hidden style={styles.mark}>
              <MediumMark medium={medium} />
            </View>
            <Text variant="captionLabel" align="center" numberOfLines={1} adjustsFontSizeToFit>
              {t(`common.media.${medium}`)}
            </Text>
            {isSelected && (
              <View style={styles.checkIcon}>
                <Icon icon={Check} size={16} color="accent" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
    tile: {
      ...getSurfaceStyle(colors),
      flexBasis: "30%",
      flexGrow: 1,
      gap: SPACING.md,
      paddingVertical: SPACING.md,
    },
    halfWidthTile: { flexBasis: "45%", maxWidth: "49%" },
    selectedTile: getSelectedStyle(colors),
    mark: { height: 68, marginHorizontal: SPACING.sm },
    checkIcon: { position: "absolute", top: 6, right: 6 },
  });
