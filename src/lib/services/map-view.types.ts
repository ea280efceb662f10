import type { StyleSpecification } from "@maplibre/maplibre-react-native";
import type { ReactElement, Ref } from "react";
import type { MapBounds } from "@/domain/geo/bounds";
import type { Coordinates } from "@/domain/records/spot";

export type MapCamera = { center: Coordinates; zoom: number };

export type MapViewport = MapCamera & { bounds: MapBounds };

/** The parts of the map, in points, that controls and sheets cover. */
export type MapPadding = { top: number; right: number; bottom: number; left: number };

export type MapMarker = {
  id: string;
  coordinates: Coordinates;
  anchor: "center" | "bottom";
  accessibilityLabel: string;
  content: ReactElement;
  onPress?: () => void;
};

export type MapViewHandle = {
  moveCamera: (camera: MapCamera, padding?: MapPadding) => void;
  fitBounds: (bounds: MapBounds, padding: MapPadding) => void;
};

export type MapViewProps = {
  ref?: Ref<MapViewHandle>;
  mapStyle: StyleSpecification;
  /** `token` is sent as a bearer token, only to URLs that start with `urlPrefix`. */
  authorization: { urlPrefix: string; token: string };
  initialCamera: MapCamera;
  /** Later markers are drawn over earlier ones. */
  markers: MapMarker[];
  /** Called once the map has its size, and whenever a camera move ends. */
  onViewportChange: (viewport: MapViewport, isUserGesture: boolean) => void;
  /** Called for a press that hits no marker. */
  onPress?: () => void;
};
