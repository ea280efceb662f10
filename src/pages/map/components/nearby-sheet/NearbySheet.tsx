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
  const [isExpanded, setIsExpanded] = useState(false);
  // The list always has the expanded height, so its end is below the screen while collapsed.
  const hiddenHeight = isExpanded ? 0 : maxSheetHeight - nearbySheetHeight;

  return (
    <NearbySearchContext value={search}>
      <MapSheet
        snapPoints={[nearbySheetHeight, maxSheetHeight]}
        enableDynamicSizing={false}
        // Lets the list scroll while the sheet is collapsed and its pins are in view.
        enableContentPanningGesture={false}
        handleComponent={NearbyHandle}
        animatedPosition={sheetPosition}
        onChange={(snapIndex) => setIsExpanded(snapIndex > 0)}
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
                  scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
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
