import { router, useIsFocused } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import type { MapViewport } from "@/lib/services/map-view.types";
import { useSpotSummariesQuery } from "@/lib/spots/useSpotSummariesQuery";
import { QueryContent } from "@/shared/components/query-content/QueryContent";
import { useAndroidBack } from "@/shared/hooks/useAndroidBack";
import { useIsOnline } from "@/shared/hooks/useIsOnline";
import { Screen } from "@/shared/ui/screen/Screen";
import { MapSkeleton } from "../components/map-skeleton/MapSkeleton";
import { SpotList } from "../components/spot-list/SpotList";
import { SpotMap } from "../components/spot-map/SpotMap";

type MapScreenProps = {
  isNearbyRequested: boolean;
  /** A spot that a link asks the map to show. */
  linkedSpotId: string | undefined;
};

export const MapScreen = ({ isNearbyRequested, linkedSpotId }: MapScreenProps): ReactElement => {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const spotsQuery = useSpotSummariesQuery();
  const [isListRequested, setIsListRequested] = useState(false);
  // Held here so that the map reopens where it was after the list has replaced it.
  const [viewport, setViewport] = useState<MapViewport | null>(null);

  const showMap = (): void => setIsListRequested(false);
  const showList = (): void => {
    setIsListRequested(true);
    // A later link to Nearby is detected only if it changes the param.
    router.setParams({ nearby: "0" });
  };
  useAndroidBack(showMap, isFocused && isOnline && isListRequested);

  // A link to Nearby or to a spot must show the map even if the list was left open.
  useEffect(() => {
    if (isNearbyRequested || linkedSpotId !== undefined) {
      setIsListRequested(false);
    }
  }, [isNearbyRequested, linkedSpotId]);

  return (
    <Screen>
      <QueryContent query={spotsQuery} skeleton={<MapSkeleton />}>
        {(spots) =>
          isListRequested || !isOnline ? (
            <SpotList spots={spots} onShowMap={showMap} />
          ) : (
            <SpotMap
              spots={spots}
              isNearbyRequested={isNearbyRequested}
              linkedSpotId={linkedSpotId}
              viewport={viewport}
              onViewportChange={setViewport}
              onShowList={showList}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
};
