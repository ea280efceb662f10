import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/shared/ui/text/Text";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { RADIUS, SPACING } from "@/theme/layout.constant";

/** A caption over the bottom-left corner of its parent, which shows a photo. */
export const PhotoLabel = ({ label }: { label: string }): ReactElement => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.backing}>
      <Text
        variant="metadata"
        color="onPhotoOverlay"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    backing: {
      position: "absolute",
      left: SPACING.xs,
      bottom: SPACING.xs,
      maxWidth: "94%",
      paddingHorizontal: 6,
      paddingVertical: 3,
      borderRadius: RADIUS.image,
      backgroundColor: colors.photoOverlay,
      pointerEvents: "none",
    },
  });
