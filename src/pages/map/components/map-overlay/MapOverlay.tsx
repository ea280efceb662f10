import Search from "lucide-react-native/icons/search";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StartSessionButton } from "@/shared/components/start-session-button/StartSessionButton";
import { useWindowClass } from "@/shared/hooks/useWindowClass";
import { Button } from "@/shared/ui/button/Button";
import { SCREEN_GUTTER, SPACING } from "@/theme/layout.constant";
import type { BaseMap } from "../../hooks/useBaseMap";
import { BaseMapNotice } from "../base-map-notice/BaseMapNotice";
import { LocationNotice } from "../location-notice/LocationNotice";
import { MapCredit } from "../map-credit/MapCredit";

const MIN_START_AREA_HEIGHT = 72;

type MapOverlayProps = {
  baseMap: BaseMap;
  /** The top edge of the open sheet, or null when none is open. */
  sheetPosition: SharedValue<number> | null;
  hasSelection: boolean;
  onSearchArea: (() => void) | null;
  /** The toolbar. */
  children: ReactNode;
};

/** The controls over the map. They end where a sheet begins, so none covers the attribution. */
export const MapOverlay = ({
  baseMap,
  sheetPosition,
  hasSelection,
  onSearchArea,
  children,
}: MapOverlayProps): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { isShort } = useWindowClass();
  // Above a sheet on a short phone, notices and the start button would cover most of the map.
  const hasNoticeSpace = sheetPosition === null || !isShort;
  // An expanded sheet can leave too little room under the notices.
  const [hasButtonSpace, setHasButtonSpace] = useState(true);
  const uncoveredArea = useAnimatedStyle(() => ({
    maxHeight: sheetPosition?.get() ?? windowHeight,
  }));

  return (
    <View style={styles.layer}>
      <Animated.View pointerEvents="box-none" style={[styles.area, uncoveredArea]}>
        <View style={[styles.controls, { paddingTop: insets.top + SPACING.md }]}>
          {children}
          {!hasSelection && onSearchArea && (
            <Button
              label={t("map.nearby.searchArea")}
              icon={Search}
              variant="secondary"
              size="compact"
              onPress={onSearchArea}
              style={styles.searchButton}
            />
          )}
          {!hasSelection && hasNoticeSpace && (
            <>
              <LocationNotice />
              <BaseMapNotice baseMap={baseMap} />
              <View
                onLayout={({ nativeEvent }) =>
                  setHasButtonSpace(nativeEvent.layout.height >= MIN_START_AREA_HEIGHT)
                }
                style={styles.startArea}
              >
                {hasButtonSpace && <StartSessionButton />}
              </View>
            </>
          )}
        </View>
        <MapCredit attribution={baseMap.attribution} />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  area: { flex: 1 },
  controls: {
    flex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    overflow: "hidden",
    pointerEvents: "box-none",
  },
  startArea: { flex: 1, marginHorizontal: -SCREEN_GUTTER, pointerEvents: "box-none" },
  searchButton: { alignSelf: "center" },
});
