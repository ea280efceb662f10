import { Marker } from "@maplibre/maplibre-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { MapMarker } from "@/lib/services/map-view.types";

type MapViewMarkerProps = { marker: MapMarker; zIndex: number };

export const MapViewMarker = ({
  marker: { id, coordinates, anchor, accessibilityLabel, content, onPress },
  zIndex,
}: MapViewMarkerProps): ReactElement => (
  <Marker
    id={id}
    lngLat={[coordinates.lng, coordinates.lat]}
    anchor={anchor}
    style={{ zIndex }}
    onPress={(event) => {
      // The event would otherwise bubble to the map's onPress.
      event.stopPropagation();
      onPress?.();
    }}
  >
    <View
      accessible
      role={onPress ? "button" : "img"}
      aria-label={accessibilityLabel}
      accessibilityActions={onPress && [{ name: "activate" }]}
      onAccessibilityAction={() => onPress?.()}
    >
      {content}
    </View>
  </Marker>
);
