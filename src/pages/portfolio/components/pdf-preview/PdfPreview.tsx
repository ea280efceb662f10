import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { PhotoImage } from "@/shared/components/photo-image/PhotoImage";
import { Text } from "@/shared/ui/text/Text";
import { ColorSchemeContext } from "@/theme/ColorSchemeContext";
import { type Colors, PIGMENTS } from "@/theme/colors.constant";
import { useStyles } from "@/theme/hooks/useStyles";
import { SCREEN_GUTTER, SPACING } from "@/theme/layout.constant";
import { formatPieceTitle } from "../../format-piece";
import {
  formatByline,
  formatCaption,
  formatPageFooter,
  PAGE_SIZES,
  type PdfDocument,
} from "../../pdf/pdf-document";

export const PREVIEW_PAGE_HEIGHT = 266;

export const PdfPreview = ({ pdfDocument }: { pdfDocument: PdfDocument }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { title, artist, pieces, paperName } = pdfDocument;
  const { widthPt, heightPt } = PAGE_SIZES[paperName];
  const pageStyle = [styles.page, { width: (PREVIEW_PAGE_HEIGHT * widthPt) / heightPt }];

  const coverPage = (
    <View style={pageStyle}>
      <Text variant="heading" allowFontScaling={false} style={styles.coverTitle}>
        {title}
      </Text>
      <Text allowFontScaling={false} style={styles.byline}>
        {formatByline(pdfDocument)}
      </Text>
      {pieces[0] && (
        <PhotoImage photo={pieces[0]} size="thumbnail" contentFit="contain" style={styles.image} />
      )}
      <Text allowFontScaling={false} numberOfLines={6} style={styles.bodyText}>
        {artist.artistStatement}
      </Text>
    </View>
  );

  return (
    <ColorSchemeContext value="light">
      <FlatList
        role="group"
        aria-label={t("portfolio.pdf.preview")}
        tabIndex={0}
        horizontal
        showsHorizontalScrollIndicator={false}
        initialNumToRender={3}
        data={pieces}
        ListHeaderComponent={coverPage}
        renderItem={({ item: piece, index }) => (
          <View style={pageStyle}>
            <PhotoImage photo={piece} size="thumbnail" contentFit="contain" style={styles.image} />
            <Text variant="heading" allowFontScaling={false} style={styles.pieceTitle}>
              {formatPieceTitle(piece)}
            </Text>
            <Text color="textSecondary" allowFontScaling={false} style={styles.bodyText}>
              {formatCaption(piece, pdfDocument)}
            </Text>
            <Text color="textSecondary" allowFontScaling={false} style={styles.footer}>
              {formatPageFooter(pdfDocument, index)}
            </Text>
          </View>
        )}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </ColorSchemeContext>
  );
};

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    list: { flexGrow: 0, marginHorizontal: -SCREEN_GUTTER, backgroundColor: colors.surfaceMuted },
    content: { paddingLeft: SCREEN_GUTTER, paddingVertical: 20 },
    page: {
      height: PREVIEW_PAGE_HEIGHT,
      marginRight: SPACING.md,
      padding: SPACING.lg,
      backgroundColor: PIGMENTS.white,
      boxShadow: "0 1px 4px rgba(0, 0, 0, 0.25)",
    },
    image: { flex: 1, marginVertical: SPACING.xs },
    coverTitle: { fontSize: 15, lineHeight: 18 },
    byline: { marginBottom: SPACING.xs, fontSize: 8, lineHeight: 11 },
    pieceTitle: { fontSize: 8, lineHeight: 11 },
    footer: { position: "absolute", right: SPACING.lg, bottom: 7, fontSize: 5, lineHeight: 7 },
    bodyText: { fontSize: 6, lineHeight: 8 },
  });
