import "maplibre-gl/dist/maplibre-gl.css";
import { PreviewMapMarker } from "@dev/preview/components/preview-map-marker/PreviewMapMarker";
import {
  AJAXError,
  type ErrorEvent,
  Map as MapLibreMap,
  type RequestParameters,
} from "maplibre-gl";
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import {
  CAMERA_ANIMATION_MS,
  MAX_CAMERA_ZOOM,
  NO_PADDING,
} from "@/device/map-view/camera.constant";
import type { MapViewProps } from "@/lib/services/map-view.types";

// Tile requests fail in normal use: while offline, and when the page unloads.
const logMapError = ({ error }: ErrorEvent): void =>
  error instanceof AJAXError ? console.info(error.message) : console.error(error);

export const PreviewMapView = ({
  ref,
  mapStyle,
  authorization: { urlPrefix, token },
  initialCamera,
  markers,
  onViewportChange,
  onPress,
}: MapViewProps): ReactElement => {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const styleJson = JSON.stringify(mapStyle);

  const authorizeRequest = useEffectEvent(
    (url: string): RequestParameters =>
      url.startsWith(urlPrefix) ? { url, headers: { Authorization: `Bearer ${token}` } } : { url },
  );

  const reportViewport = useEffectEvent((source: MapLibreMap, isUserGesture: boolean): void => {
    const { lat, lng } = source.getCenter();
    const [[west, south], [east, north]] = source.getBounds().toArray();
    const bounds = { north, south, east, west };
    onViewportChange({ center: { lat, lng }, zoom: source.getZoom(), bounds }, isUserGesture);
  });

  const reportPress = useEffectEvent((): void => onPress?.());

  const createMap = useEffectEvent(
    (container: HTMLElement): MapLibreMap =>
      new MapLibreMap({
        container,
        center: initialCamera.center,
        zoom: initialCamera.zoom,
        maxZoom: MAX_CAMERA_ZOOM,
        attributionControl: false,
        dragRotate: false,
        touchPitch: false,
        transformRequest: (url) => authorizeRequest(url),
      }),
  );

  // A layout effect, so that the map exists when a parent's effect moves the camera.
  useLayoutEffect(() => {
    if (containerRef.current === null) {
      return;
    }
    const createdMap = createMap(containerRef.current);
    createdMap.touchZoomRotate.disableRotation();
    createdMap.once("styledata", () => reportViewport(createdMap, false));
    createdMap.on("moveend", (event) => reportViewport(createdMap, Boolean(event.originalEvent)));
    createdMap.on("click", () => reportPress());
    createdMap.on("error", logMapError);
    mapRef.current = createdMap;
    setMap(createdMap);
    return () => createdMap.remove();
  }, []);

  useEffect(() => {
    map?.setStyle(JSON.parse(styleJson), { diff: false });
  }, [map, styleJson]);

  useImperativeHandle(ref, () => ({
    moveCamera: ({ center, zoom }, padding = NO_PADDING) => {
      // maplibre-gl keeps `padding` and adds it to that of a later fitBounds; `offset` applies once.
      const offset: [number, number] = [
        (padding.left - padding.right) / 2,
        (padding.top - padding.bottom) / 2,
      ];
      mapRef.current?.easeTo({ center: center, zoom, offset, duration: CAMERA_ANIMATION_MS });
    },
    fitBounds: ({ west, south, east, north }, padding) => {
      mapRef.current?.fitBounds([west, south, east, north], {
        padding,
        linear: true,
        duration: CAMERA_ANIMATION_MS,
      });
    },
  }));

  return (
    <View style={styles.map}>
      <div ref={containerRef} style={{ position: "absolute", inset: 0 }} />
      {map &&
        markers.map((marker, index) => (
          <PreviewMapMarker key={marker.id} map={map} marker={marker} zIndex={index} />
        ))}
    </View>
  );
};

const styles = StyleSheet.create({ map: { flex: 1 } });
