import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { MapPadding } from "@/lib/services/map-view.types";
import { useWindowClass } from "@/shared/hooks/useWindowClass";
import { useIsLargeText } from "@/theme/hooks/useIsLargeText";

const REGULAR_TEXT_SIZES = { toolbarHeight: 60, nearbySheetRatio: 0.42, detailContentHeight: 430 };
// Large text can wrap the toolbar onto a second row, and stacks the content of each sheet.
const LARGE_TEXT_SIZES = { toolbarHeight: 112, nearbySheetRatio: 0.56, detailContentHeight: 860 };
// The strip of map that stays uncovered: room for a pin or the start button, and the attribution.
const MIN_VISIBLE_MAP_HEIGHT = 110;
const MIN_NEARBY_SHEET_HEIGHT = 268;
const CREDIT_HEIGHT = 24;
const PIN_CLEARANCE = 24;

export type MapLayout = {
  mapHeight: number;
  nearbySheetHeight: number;
  maxSheetHeight: number;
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
  const sizes = useIsLargeText() ? LARGE_TEXT_SIZES : REGULAR_TEXT_SIZES;
  const [mapHeight, setMapHeight] = useState(windowHeight);

  const toolbarBottom = insets.top + sizes.toolbarHeight;
  const maxSheetHeight = mapHeight - toolbarBottom - MIN_VISIBLE_MAP_HEIGHT;
  const nearbySheetHeight = Math.min(
    maxSheetHeight,
    Math.max(MIN_NEARBY_SHEET_HEIGHT, Math.round(mapHeight * sizes.nearbySheetRatio)),
  );
  const detailSheetHeight = Math.min(maxSheetHeight, sizes.detailContentHeight);
  const sidePadding = { left: PIN_CLEARANCE, right: PIN_CLEARANCE };

  return {
    mapHeight,
    nearbySheetHeight,
    maxSheetHeight,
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
