import { type RefObject, useEffect, useRef, useState } from "react";
import type { Coordinates } from "@/domain/records/spot";
import type { SpotSummary } from "@/domain/spots/spot-summary";
import type {
  MapCamera,
  MapPadding,
  MapViewHandle,
  MapViewport,
} from "@/lib/services/map-view.types";
import { buildCamera, getDefaultCamera, NEIGHBORHOOD_ZOOM } from "../camera/camera";
import { useSettledPosition } from "./useSettledPosition";

type MapCameraOptions = {
  spots: SpotSummary[];
  position: Coordinates | null;
  viewport: MapViewport | null;
};

export type MapCameraControl = {
  mapRef: RefObject<MapViewHandle | null>;
  initialCamera: MapCamera;
  /** Stops the camera from following the user, after they chose where to look. */
  stopFollowing: () => void;
  moveCamera: (center: Coordinates, zoom: number, padding?: MapPadding) => void;
  fitBounds: MapViewHandle["fitBounds"];
};

/** The camera follows `position` until a gesture or another move takes it elsewhere. */
export const useMapCamera = ({ spots, position, viewport }: MapCameraOptions): MapCameraControl => {
  const mapRef = useRef<MapViewHandle>(null);
  const isFollowingRef = useRef(viewport === null);
  const [initialCamera] = useState(() => viewport ?? getDefaultCamera(position, spots));
  const settledPosition = useSettledPosition(position);

  useEffect(() => {
    if (settledPosition !== null && isFollowingRef.current) {
      mapRef.current?.moveCamera(buildCamera(settledPosition, NEIGHBORHOOD_ZOOM));
    }
  }, [settledPosition]);

  const stopFollowing = (): void => {
    isFollowingRef.current = false;
  };

  return {
    mapRef,
    initialCamera,
    stopFollowing,
    moveCamera: (center, zoom, padding) => {
      stopFollowing();
      mapRef.current?.moveCamera(buildCamera(center, zoom), padding);
    },
    fitBounds: (bounds, padding) => {
      stopFollowing();
      mapRef.current?.fitBounds(bounds, padding);
    },
  };
};
