import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import type { SpotSummary } from "@/domain/spots/spot-summary";
import type { Place } from "@/lib/api/generated/types.gen";
import { CONTENT_COLUMN, SPACING } from "@/theme/layout.constant";
import { ClusterOverview } from "../cluster-overview/ClusterOverview";
import { MapSheet } from "../map-sheet/MapSheet";
import { PlaceOverview } from "../place-overview/PlaceOverview";
import { SpotOverview } from "../spot-overview/SpotOverview";

export type MapSelection =
  | { type: "place"; place: Place }
  | { type: "spot"; spotId: string; isJustSaved: boolean }
  /** Spots so close together that no zoom separates their pins. */
  | { type: "cluster"; spots: SpotSummary[] };

type SelectionSheetProps = {
  selection: MapSelection;
  maxHeight: number;
  sheetPosition: SharedValue<number>;
  onChange: (selection: MapSelection | null) => void;
};

export const SelectionSheet = ({
  selection,
  maxHeight,
  sheetPosition,
  onChange,
}: SelectionSheetProps): ReactElement => {
  const closeSheet = (): void => onChange(null);

  return (
    <MapSheet
      enablePanDownToClose
      maxDynamicContentSize={maxHeight}
      animatedPosition={sheetPosition}
      onClose={closeSheet}
    >
      <BottomSheetScrollView contentContainerStyle={styles.content}>
        {selection.type === "place" && (
          <PlaceOverview
            key={selection.place.id}
            place={selection.place}
            onSaved={(spotId) => onChange({ type: "spot", spotId, isJustSaved: true })}
            onClose={closeSheet}
          />
        )}
        {selection.type === "spot" && (
          <SpotOverview
            spotId={selection.spotId}
            isJustSaved={selection.isJustSaved}
            onClose={closeSheet}
          />
        )}
        {selection.type === "cluster" && (
          <ClusterOverview
            spots={selection.spots}
            onSelect={(spotId) => onChange({ type: "spot", spotId, isJustSaved: false })}
            onClose={closeSheet}
          />
        )}
      </BottomSheetScrollView>
    </MapSheet>
  );
};

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACING.md, paddingBottom: SPACING.md },
});
