import {
  Camera,
  type CameraRef,
  Map as MapLibreMap,
  type MapRef,
  type PixelPoint,
  TransformRequestManager,
  type ViewState,
} from "@maplibre/maplibre-react-native";
import escapeRegExp from "lodash/escapeRegExp";
import { type ReactElement, useImperativeHandle, useLayoutEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { MapViewMarker } from "@/device/map-view-marker/MapViewMarker";
import type { Size } from "@/domain/photos/image-geometry";
import type { MapMarker, MapViewProps, MapViewport } from "@/lib/services/map-view.types";
import { CAMERA_ANIMATION_MS, MAX_CAMERA_ZOOM, NO_PADDING } from "./camera.constant";
import { findTopMarker } from "./find-top-marker";

type CameraMove = (camera: CameraRef) => void;

const toViewport = ({ center: [lng, lat], zoom, bounds }: ViewState): MapViewport => {
  const [west, south, east, north] = bounds;
  return { center: { lat, lng }, zoom, bounds: { north, south, east, west } };
};

export const MapView = ({
  ref,
  mapStyle,
  authorization: { urlPrefix, token },
  initialCamera,
  markers,
  onViewportChange,
  onPress,
}: MapViewProps): ReactElement => {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const isStyleLoadedRef = useRef(false);
  const isLastTouchOnMarkerRef = useRef(false);
  const markerSizesRef = useRef(new Map<string, Size>());
  const pendingMoveRef = useRef<CameraMove>(null);
  const [{ center: initialCenter, zoom: initialZoom }] = useState(initialCamera);
  const duration = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;

  useLayoutEffect(() => {
    const headerId = TransformRequestManager.addHeader({
      name: "Authorization",
      value: `Bearer ${token}`,
      match: `^${escapeRegExp(urlPrefix)}`,
    });
    return () => TransformRequestManager.removeHeader(headerId);
  }, [urlPrefix, token]);

  // The native camera discards a move that arrives before the style has loaded.
  const requestMove = (move: CameraMove): void => {
    if (isStyleLoadedRef.current && cameraRef.current) {
      pendingMoveRef.current = null;
      move(cameraRef.current);
    } else {
      pendingMoveRef.current = move;
    }
  };

  useImperativeHandle(ref, () => ({
    moveCamera: ({ center, zoom }, padding = NO_PADDING) =>
      requestMove((camera) =>
        camera.easeTo({ center: [center.lng, center.lat], zoom, padding, duration }),
      ),
    fitBounds: ({ west, south, east, north }, padding) =>
      requestMove((camera) =>
        camera.fitBounds([west, south, east, north], { padding, duration, easing: "ease" }),
      ),
  }));

  const handleStyleLoad = async (): Promise<void> => {
    isStyleLoadedRef.current = true;
    if (pendingMoveRef.current) {
      requestMove(pendingMoveRef.current);
    }
    if (mapRef.current) {
      onViewportChange(toViewport(await mapRef.current.getViewState()), false);
    }
  };

  // iOS also reports a map press when the marker that was pressed last is removed or reordered.
  const handleMapPress = (): void => {
    if (!isLastTouchOnMarkerRef.current) {
      onPress?.();
    }
  };

  // Android gives a tap to the earliest added marker under it, even when another is drawn on top.
  const handleMarkerPress = async (marker: MapMarker, tapPoint?: PixelPoint): Promise<void> => {
    isLastTouchOnMarkerRef.current = true;
    const upperMarkers = markers.slice(markers.indexOf(marker) + 1);
    const coveringMarker =
      tapPoint && mapRef.current
        ? await findTopMarker(mapRef.current, upperMarkers, markerSizesRef.current, tapPoint)
        : undefined;
    (coveringMarker ?? marker).onPress?.();
  };

  return (
    <MapLibreMap
      ref={mapRef}
      mapStyle={mapStyle}
      // A SurfaceView ignores the opacity and clipping of screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={handleStyleLoad}
      onRegionDidChange={({ nativeEvent }) => {
        if (isStyleLoadedRef.current) {
          onViewportChange(toViewport(nativeEvent), nativeEvent.userInteraction);
        }
      }}
      onTouchStart={() => {
        isLastTouchOnMarkerRef.current = false;
      }}
      onPress={handleMapPress}
    >
      <Camera
        ref={cameraRef}
        maxZoom={MAX_CAMERA_ZOOM}
        initialViewState={{ center: [initialCenter.lng, initialCenter.lat], zoom: initialZoom }}
      />
      {markers.map((marker, index) => (
        <MapViewMarker
          key={marker.id}
          marker={marker}
          zIndex={index}
          onSizeChange={(size) => markerSizesRef.current.set(marker.id, size)}
          onPress={(tapPoint) => handleMarkerPress(marker, tapPoint)}
        />
      ))}
    </MapLibreMap>
  );
};
