import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ArtworkVisit, ComparisonSide } from "@/domain/spots/spot-visits";
import { getSessionDate } from "@/domain/time/local-date";
import { formatDate } from "@/lib/i18n/format-date";
import { PhotoImage } from "@/shared/components/photo-image/PhotoImage";
import { Text } from "@/shared/ui/text/Text";
import { SPACING } from "@/theme/layout.constant";
import { formatArtworkLabel } from "../../visits/format-visit";

type ComparisonPaneProps = { side: ComparisonSide; visit: ArtworkVisit; isSideBySide: boolean };

export const ComparisonPane = ({
  side,
  visit: { session, artwork },
  isSideBySide,
}: ComparisonPaneProps): ReactElement => {
  const { t } = useTranslation();
  const date = formatDate(getSessionDate(session), "dayMonthYear");

  return (
    <View style={styles.pane}>
      <PhotoImage
        photo={artwork}
        size="full"
        contentFit="contain"
        accessibilityLabel={formatArtworkLabel(side, session)}
        style={[styles.artwork, { aspectRatio: artwork.width / artwork.height }]}
      />
      <Text variant="metadata" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
        {t("spots.comparison.caption", { side: t(`spots.comparison.sides.${side}`), date })}
        {isSideBySide ? "\n" : " · "}
        {t(`common.media.${session.medium}`)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  pane: { flex: 1, alignItems: "center", justifyContent: "center", gap: SPACING.xs },
  artwork: { width: "100%", flexShrink: 1 },
});
