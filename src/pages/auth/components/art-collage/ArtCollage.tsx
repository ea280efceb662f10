import birches from "@assets/art/birches-oil.jpg";
import harbour from "@assets/art/harbour-oil.jpg";
import lighthouse from "@assets/art/lighthouse-gouache.jpg";
import pears from "@assets/art/pears-oil.jpg";
import poppies from "@assets/art/poppies-watercolour.jpg";
import sunset from "@assets/art/sunset-oil.jpg";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "@/theme/layout.constant";

const COLUMNS = [
  { topImage: lighthouse, bottomImage: pears, topFraction: 0.57 },
  { topImage: harbour, bottomImage: poppies, topFraction: 0.36 },
  { topImage: birches, bottomImage: sunset, topFraction: 0.65 },
];

/** Takes the height that the form leaves. */
export const ArtCollage = (): ReactElement => (
  <View aria-hidden style={styles.collage}>
    {COLUMNS.map(({ topImage, bottomImage, topFraction }) => (
      <View key={topFraction} style={styles.column}>
        <Image source={topImage} style={[styles.image, { flex: topFraction }]} />
        <Image source={bottomImage} style={[styles.image, { flex: 1 - topFraction }]} />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  collage: {
    flex: 1,
    minHeight: 120,
    flexDirection: "row",
    gap: SPACING.sm,
    marginVertical: SPACING.sm,
  },
  column: { flex: 1, gap: SPACING.sm },
  image: { borderRadius: RADIUS.image },
});
