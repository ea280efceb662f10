import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle } from "react";
import { Pressable, View } from "react-native";
import type { MapBounds } from "@/domain/geo/bounds";
import type { MapCamera, MapViewProps, MapViewport } from "@/lib/services/map-view.types";

const MAP_WIDTH_PT = 390;
const MAP_HEIGHT_PT = 844;
const DEGREES_PER_POINT_AT_ZOOM_0 = 360 / 512;
const MAX_ZOOM = 20;

// An equirectangular approximation, which is close to Mercator at the scale of a city.
const calculateSpan = ({ center, zoom }: MapCamera): { latSpan: number; lngSpan: number } => {
  const degreesPerPoint = DEGREES_PER_POINT_AT_ZOOM_0 / 2 ** zoom;
  return {
    latSpan: MAP_HEIGHT_PT * degreesPerPoint * Math.cos((center.lat * Math.PI) / 180),
    lngSpan: MAP_WIDTH_PT * degreesPerPoint,
  };
};

const calculateViewport = (camera: MapCamera): MapViewport => {
  const { lat, lng } = camera.center;
  const { latSpan, lngSpan } = calculateSpan(camera);
  const bounds = {
    north: Math.min(90, lat + latSpan / 2),
    south: Math.max(-90, lat - latSpan / 2),
    east: lng + lngSpan / 2,
    west: lng - lngSpan / 2,
  };
  return { ...camera, bounds };
};

const fitCamera = ({ north, south, east, west }: MapBounds): MapCamera => {
  const center = { lat: (north + south) / 2, lng: (east + west) / 2 };
  const { latSpan, lngSpan } = calculateSpan({ center, zoom: 0 });
  const scale = Math.min(latSpan / (north - south), lngSpan / (east - west));
  return { center, zoom: Math.min(MAX_ZOOM, Math.floor(Math.log2(scale))) };
};

/** `MapView` renders each marker as a button; pressing the test ID "map" is a press on no marker. */
export class FakeMap {
  /** Every camera that the app has requested, starting with `initialCamera`. */
  readonly cameraMoves: MapCamera[] = [];
  readonly fittedBounds: MapBounds[] = [];

  private readonly viewportListeners = new Set<MapViewProps["onViewportChange"]>();

  MapView = ({
    ref,
    initialCamera,
    markers,
    onViewportChange,
    onPress,
  }: MapViewProps): ReactElement => {
    const moveCamera = (camera: MapCamera): void => {
      this.cameraMoves.push(camera);
      onViewportChange(calculateViewport(camera), false);
    };
    const moveToInitialCamera = useEffectEvent(() => moveCamera(initialCamera));
    const reportViewport = useEffectEvent(onViewportChange);

    useImperativeHandle(ref, () => ({
      moveCamera,
      fitBounds: (bounds) => {
        this.fittedBounds.push(bounds);
        moveCamera(fitCamera(bounds));
      },
    }));

    useEffect(() => {
      const listener: MapViewProps["onViewportChange"] = (...args) => reportViewport(...args);
      this.viewportListeners.add(listener);
      moveToInitialCamera();
      return () => {
        this.viewportListeners.delete(listener);
      };
    }, []);

    return (
      <View>
        <Pressable testID="map" accessible={false} onPress={onPress} />
        {markers.map((marker) => (
          <Pressable
            key={marker.id}
            role={marker.onPress ? "button" : "img"}
            aria-label={marker.accessibilityLabel}
            onPress={marker.onPress}
          >
            {marker.content}
          </Pressable>
        ))}
      </View>
    );
  };

  /** Simulates a user's pan or pinch that ends at `camera`. Call it inside `act`. */
  panTo(camera: MapCamera): void {
    for (const listener of this.viewportListeners) {
      listener(calculateViewport(camera), true);
    }
  }
}
