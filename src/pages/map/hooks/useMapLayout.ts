import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { MapPadding } from "@/lib/services/map-view.types";
import { useWindowClass } from "./useWindowClass";

const TOOLBAR_HEIGHT = 60;
// The strip of map that stays uncovered: room for a pin or the start button, and the attribution.
const MIN_VISIBLE_MAP_HEIGHT = 110;
const NEARBY_SHEET_HEIGHT_RATIO = 0.42;
const MIN_NEARBY_SHEET_HEIGHT = 260;
const CREDIT_HEIGHT = 24;
const DETAIL_SHEET_HEIGHT = 430;
const PIN_CLEARANCE = 24;

export type MapLayout = {
  mapHeight: number;
  nearbySheetHeight: number;
  maxSheetHeight: number;
  /** False on a short phone, where the button would cover most of the map above Nearby. */
  canShowStartWithNearby: boolean;
  nearbyPadding: MapPadding;
  placePadding: MapPadding;
  spotPadding: MapPadding;
  handleLayout: (event: LayoutChangeEvent) => void;
};

/** The heights of the map's sheets, and the camera padding that keeps pins clear of them. */
export const useMapLayout = (): MapLayout => {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { isShort } = useWindowClass();
  const [mapHeight, setMapHeight] = useState(windowHeight);

  const toolbarBottom = insets.top + TOOLBAR_HEIGHT;
  const maxSheetHeight = mapHeight - toolbarBottom - MIN_VISIBLE_MAP_HEIGHT;
  const nearbySheetHeight = Math.min(
    maxSheetHeight,
    Math.max(MIN_NEARBY_SHEET_HEIGHT, Math.round(mapHeight * NEARBY_SHEET_HEIGHT_RATIO)),
  );
  const detailSheetHeight = Math.min(maxSheetHeight, DETAIL_SHEET_HEIGHT);
  const sidePadding = { left: PIN_CLEARANCE, right: PIN_CLEARANCE };

  return {
    mapHeight,
    nearbySheetHeight,
    maxSheetHeight,
    canShowStartWithNearby: !isShort,
    nearbyPadding: {
      ...sidePadding,
      top: toolbarBottom + PIN_CLEARANCE,
      bottom:
        nearbySheetHeight + (isShort ? CREDIT_HEIGHT + PIN_CLEARANCE : MIN_VISIBLE_MAP_HEIGHT),
    },
    placePadding: { ...sidePadding, top: toolbarBottom, bottom: detailSheetHeight + CREDIT_HEIGHT },
    // A spot's pin stands above its position, while a place's is centered on it.
    spotPadding: {
      ...sidePadding,
      top: toolbarBottom + 2 * PIN_CLEARANCE,
      bottom: detailSheetHeight,
    },
    handleLayout: ({ nativeEvent: { layout } }) => {
      // A tab that is not showing can be laid out with no height.
      if (layout.height > 0) {
        setMapHeight(layout.height);
      }
    },
  };
};
