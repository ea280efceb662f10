import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/shared/ui/text/Text";
import type { Colors } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { RADIUS, SPACING } from "@/theme/layout.constant";
import type { BaseMap } from "../../hooks/useBaseMap";

/** The tile provider's attribution. Google's terms require that nothing covers it. */
export const MapCredit = ({ attribution }: Pick<BaseMap, "attribution">): ReactElement | null => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  if (attribution === null) {
    return null;
  }
  return (
    <View style={styles.credit}>
      {attribution.provider === "google" && (
        <Text variant="captionLabel" maxFontSizeMultiplier={1.2}>
          {t("map.baseMap.google")}
        </Text>
      )}
      <Text
        variant="footnote"
        color="textSecondary"
        maxFontSizeMultiplier={1.2}
        style={styles.copyright}
      >
        {attribution.copyright}
      </Text>
    </View>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    credit: {
      alignSelf: "flex-start",
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.sm,
      margin: SPACING.xs,
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.image,
      backgroundColor: colors.background,
      pointerEvents: "none",
    },
    copyright: { flexShrink: 1 },
  });
