import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  type ArtworkVisit,
  COMPARISON_SIDES,
  type ComparisonSide,
  replaceVisit,
  type VisitPair,
} from "@/domain/spots/spot-visits";
import { Chip } from "@/shared/ui/chip/Chip";
import { ChipGroup } from "@/shared/ui/chip-group/ChipGroup";
import { Text } from "@/shared/ui/text/Text";
import { SCREEN_GUTTER, SPACING } from "@/theme/layout.constant";
import { formatVisitInterval } from "../../visits/format-visit";
import { ComparisonPane } from "../comparison-pane/ComparisonPane";
import { VisitStrip } from "../visit-strip/VisitStrip";

type VisitComparisonProps = {
  /** Latest first. */
  visits: ArtworkVisit[];
  initialPair: VisitPair;
};

export const VisitComparison = ({ visits, initialPair }: VisitComparisonProps): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [editedSide, setEditedSide] = useState<ComparisonSide>("earlier");
  const [chosenSessionIds, setChosenSessionIds] = useState<Partial<Record<ComparisonSide, string>>>(
    {},
  );

  const getVisit = (side: ComparisonSide): ArtworkVisit =>
    visits.find(({ session }) => session.id === chosenSessionIds[side]) ?? initialPair[side];
  const pair = { earlier: getVisit("earlier"), later: getVisit("later") };
  const isSideBySide = Object.values(pair).every(({ artwork }) => artwork.height > artwork.width);
  const hasOtherVisits = visits.length > COMPARISON_SIDES.length;

  const chooseVisit = (visit: ArtworkVisit): void => {
    const { earlier, later } = replaceVisit(pair, editedSide, visit);
    setChosenSessionIds({ earlier: earlier.session.id, later: later.session.id });
    setEditedSide(visit.session.id === earlier.session.id ? "earlier" : "later");
  };

  return (
    <View style={[styles.comparison, { paddingBottom: insets.bottom + SPACING.md }]}>
      <View style={[styles.panes, isSideBySide && styles.sideBySidePanes]}>
        {COMPARISON_SIDES.map((side) => (
          <ComparisonPane key={side} side={side} visit={pair[side]} isSideBySide={isSideBySide} />
        ))}
      </View>
      <View style={[styles.toolbar, !hasOtherVisits && styles.centeredToolbar]}>
        {hasOtherVisits && (
          <ChipGroup>
            {COMPARISON_SIDES.map((side) => {
              const label = t(`spots.comparison.sides.${side}`);
              return (
                <Chip
                  key={side}
                  role="radio"
                  label={label}
                  accessibilityLabel={t("spots.comparison.chooseVisit", { side: label })}
                  isSelected={side === editedSide}
                  onPress={() => setEditedSide(side)}
                />
              );
            })}
          </ChipGroup>
        )}
        <Text variant="metadata" color="textSecondary">
          {formatVisitInterval(pair)}
        </Text>
      </View>
      {hasOtherVisits && (
        <VisitStrip visits={visits} pair={pair} editedSide={editedSide} onChoose={chooseVisit} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  comparison: { flex: 1, gap: SPACING.sm },
  panes: { flex: 1, gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER },
  sideBySidePanes: { flexDirection: "row" },
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SCREEN_GUTTER,
  },
  centeredToolbar: { justifyContent: "center" },
});
