import laterArtwork from "@assets/art/harbour-oil.jpg";
import earlierArtwork from "@assets/art/harbour-watercolour-early.jpg";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useWindowClass } from "@/shared/hooks/useWindowClass";
import { PhotoLabel } from "@/shared/ui/photo-label/PhotoLabel";
import { RADIUS, SPACING } from "@/theme/layout.constant";

export const PaywallArt = (): ReactElement => {
  const { t } = useTranslation();
  const { isShort } = useWindowClass();
  const frameStyle = [styles.frame, isShort && styles.shortFrame];
  return (
    <View aria-hidden style={styles.row}>
      <View style={frameStyle}>
        <Image source={earlierArtwork} style={styles.image} />
        <PhotoLabel label={t("billing.earlierArtwork")} />
      </View>
      <View style={frameStyle}>
        <Image source={laterArtwork} style={styles.image} />
        <PhotoLabel label={t("billing.laterArtwork")} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  frame: { flex: 1, aspectRatio: 4 / 3 },
  shortFrame: { aspectRatio: 16 / 9 },
  image: { flex: 1, borderRadius: RADIUS.image },
});
