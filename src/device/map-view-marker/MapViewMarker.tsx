import { Marker } from "@maplibre/maplibre-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { MapMarker } from "@/lib/services/map-view.types";

type MapViewMarkerProps = { marker: MapMarker; zIndex: number; onPress: () => void };

export const MapViewMarker = ({ marker, zIndex, onPress }: MapViewMarkerProps): ReactElement => (
  <Marker
    id={marker.id}
    lngLat={[marker.coordinates.lng, marker.coordinates.lat]}
    anchor={marker.anchor}
    style={{ zIndex }}
    onPress={(event) => {
      // The event would otherwise bubble to the map's onPress.
      event.stopPropagation();
      onPress();
    }}
  >
    <View
      accessible
      role={marker.onPress ? "button" : "img"}
      aria-label={marker.accessibilityLabel}
      accessibilityActions={marker.onPress && [{ name: "activate" }]}
      onAccessibilityAction={() => onPress()}
    >
      {marker.content}
    </View>
  </Marker>
);
