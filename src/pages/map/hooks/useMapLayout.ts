import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { MapPadding } from "@/lib/services/map-view.types";

const TOOLBAR_HEIGHT = 60;
// The strip of map that stays uncovered: room for a pin or the start button, and the attribution.
const MIN_VISIBLE_MAP_HEIGHT = 110;
const NEARBY_SHEET_HEIGHT_RATIO = 0.42;
const DETAIL_SHEET_HEIGHT = 430;
const PIN_CLEARANCE = 36;

export type MapLayout = {
  mapHeight: number;
  nearbySheetHeight: number;
  maxSheetHeight: number;
  nearbyPadding: MapPadding;
  detailPadding: MapPadding;
  handleLayout: (event: LayoutChangeEvent) => void;
};

/** The heights of the map's sheets, and the camera padding that keeps pins clear of them. */
export const useMapLayout = (): MapLayout => {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [mapHeight, setMapHeight] = useState(windowHeight);

  const toolbarBottom = insets.top + TOOLBAR_HEIGHT;
  const maxSheetHeight = mapHeight - toolbarBottom - MIN_VISIBLE_MAP_HEIGHT;
  const nearbySheetHeight = Math.min(
    maxSheetHeight,
    Math.round(mapHeight * NEARBY_SHEET_HEIGHT_RATIO),
  );
  const padding = { top: toolbarBottom + PIN_CLEARANCE, left: PIN_CLEARANCE, right: PIN_CLEARANCE };

  return {
    mapHeight,
    nearbySheetHeight,
    maxSheetHeight,
    nearbyPadding: { ...padding, bottom: nearbySheetHeight + MIN_VISIBLE_MAP_HEIGHT },
    detailPadding: { ...padding, bottom: Math.min(maxSheetHeight, DETAIL_SHEET_HEIGHT) },
    handleLayout: ({ nativeEvent: { layout } }) => {
      // A tab that is not showing can be laid out with no height.
      if (layout.height > 0) {
        setMapHeight(layout.height);
      }
    },
  };
};
