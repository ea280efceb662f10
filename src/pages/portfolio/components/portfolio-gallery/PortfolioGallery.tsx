import { router } from "expo-router";
import Share from "lucide-react-native/icons/share";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { filterPieces, type PieceFilter } from "@/domain/portfolio/piece";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { ScreenScroll } from "@/shared/ui/screen-scroll/ScreenScroll";
import { TabHeader } from "@/shared/ui/tab-header/TabHeader";
import { SCREEN_GUTTER, SPACING } from "@/theme/layout.constant";
import type { Portfolio } from "../../hooks/portfolio-queries";
import { ActiveFilters } from "../active-filters/ActiveFilters";
import { CollectionHeader } from "../collection-header/CollectionHeader";
import { CollectionTabs } from "../collection-tabs/CollectionTabs";
import { FilterSheet } from "../filter-sheet/FilterSheet";
import { GridFooter } from "../grid-footer/GridFooter";
import { NoMatchState } from "../no-match-state/NoMatchState";
import { PieceGrid } from "../piece-grid/PieceGrid";

export const PortfolioGallery = ({ pieces, pieceCount, collections }: Portfolio): ReactElement => {
  const { t } = useTranslation();
  const [chosenFilter, setFilter] = useState<PieceFilter>({});
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  // The chosen collection may have been deleted, here or on another device.
  const collection = collections.find(({ id }) => id === chosenFilter.collectionId);
  const filter = { ...chosenFilter, collectionId: collection?.id };
  const shownPieces = filterPieces(pieces, filter);
  const total = t("portfolio.pieceCount", { count: pieceCount });

  return (
    <>
      <TabHeader
        title={t("common.tabs.portfolio")}
        overline={
          shownPieces.length === pieces.length
            ? total
            : t("portfolio.filteredCount", { shownCount: shownPieces.length, total })
        }
      >
        <IconButton
          icon={SlidersHorizontal}
          isOutlined
          accessibilityLabel={t("portfolio.filter.title")}
          onPress={() => setIsFilterOpen(true)}
        />
        <IconButton
          icon={Share}
          isOutlined
          accessibilityLabel={t("portfolio.pdf.title")}
          onPress={() =>
            router.navigate({
              pathname: "/portfolio/pdf",
              params: { collectionId: filter.collectionId },
            })
          }
        />
      </TabHeader>
      <View style={styles.controls}>
        <CollectionTabs
          collections={collections}
          selectedId={filter.collectionId}
          onSelect={(collectionId) => setFilter({ ...filter, collectionId })}
        />
        <ActiveFilters filter={filter} onChange={setFilter} />
        {collection && <CollectionHeader collection={collection} collections={collections} />}
      </View>
      {shownPieces.length === 0 ? (
        <ScreenScroll>
          <NoMatchState filter={filter} onChange={setFilter} />
        </ScreenScroll>
      ) : (
        // A new filter starts again at the first page.
        <PieceGrid
          key={JSON.stringify(filter)}
          pieces={shownPieces}
          footer={
            <GridFooter collectionId={filter.collectionId} canReorder={shownPieces.length > 1} />
          }
        />
      )}
      {isFilterOpen && (
        <FilterSheet
          pieces={pieces}
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.sm },
});
