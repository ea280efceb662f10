import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { type ReactElement, useRef, useState } from "react";
import { View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import type { Place } from "@/lib/api/generated/types.gen";
import { usePosition } from "@/lib/location/usePosition";
import { Divider } from "@/shared/ui/divider/Divider";
import { CONTENT_COLUMN, SPACING } from "@/theme/layout.constant";
import type { MapLayout } from "../../hooks/useMapLayout";
import type { NearbySearch } from "../../hooks/useNearbySearch";
import { MapSheet } from "../map-sheet/MapSheet";
import { NearbyHandle, NearbySearchContext } from "../nearby-handle/NearbyHandle";
import { NearbyStatus } from "../nearby-status/NearbyStatus";
import { PlaceRow } from "../place-row/PlaceRow";

type NearbySheetProps = {
  search: NearbySearch;
  layout: MapLayout;
  sheetPosition: SharedValue<number>;
  selectedPlaceId: string | null;
  onSelectPlace: (place: Place) => void;
};

export const NearbySheet = ({
  search,
  layout: { nearbySheetHeight, maxSheetHeight },
  sheetPosition,
  selectedPlaceId,
  onSelectPlace,
}: NearbySheetProps): ReactElement => {
  const { position } = usePosition();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const selectedRowYRef = useRef<number | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  // The list always has the expanded height, so its end is below the screen while collapsed.
  const hiddenHeight = isExpanded ? 0 : maxSheetHeight - nearbySheetHeight;

  // The list can scroll only once the sheet has opened and given it a height.
  const handleSnap = (snapIndex: number): void => {
    setIsExpanded(snapIndex > 0);
    if (selectedRowYRef.current !== null) {
      scrollRef.current?.scrollTo({ y: selectedRowYRef.current });
      selectedRowYRef.current = null;
    }
  };

  return (
    <NearbySearchContext value={search}>
      <MapSheet
        snapPoints={[nearbySheetHeight, maxSheetHeight]}
        enableDynamicSizing={false}
        // Lets the list scroll while the sheet is collapsed and its pins are in view.
        enableContentPanningGesture={false}
        handleComponent={NearbyHandle}
        // Leaves horizontal drags on the handle to its row of filters.
        activeOffsetY={[-SPACING.sm, SPACING.sm]}
        animatedPosition={sheetPosition}
        onChange={handleSnap}
      >
        <BottomSheetScrollView
          ref={scrollRef}
          contentContainerStyle={{ ...CONTENT_COLUMN, paddingBottom: hiddenHeight + SPACING.sm }}
        >
          <NearbyStatus search={search} />
          {search.places?.map((place, index) => (
            <View
              key={place.id}
              onLayout={({ nativeEvent }) => {
                if (place.id === selectedPlaceId) {
                  selectedRowYRef.current = nativeEvent.layout.y;
                }
              }}
            >
              {index > 0 && <Divider />}
              <PlaceRow
                place={place}
                position={position}
                isSelected={place.id === selectedPlaceId}
                onPress={() => onSelectPlace(place)}
              />
            </View>
          ))}
        </BottomSheetScrollView>
      </MapSheet>
    </NearbySearchContext>
  );
};
