import { Marker, type PixelPoint } from "@maplibre/maplibre-react-native";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import type { Size } from "@/domain/photos/image-geometry";
import type { MapMarker } from "@/lib/services/map-view.types";

type MapViewMarkerProps = {
  marker: MapMarker;
  zIndex: number;
  onSizeChange: (size: Size) => void;
  /** Only a tap on Android has a `tapPoint`: iOS reports the marker's own position instead. */
  onPress: (tapPoint?: PixelPoint) => void;
};

export const MapViewMarker = ({
  marker,
  zIndex,
  onSizeChange,
  onPress,
}: MapViewMarkerProps): ReactElement => (
  <Marker
    id={marker.id}
    lngLat={[marker.coordinates.lng, marker.coordinates.lat]}
    anchor={marker.anchor}
    style={{ zIndex }}
    onPress={(event) => {
      // The event would otherwise bubble to the map's onPress.
      event.stopPropagation();
      onPress(Platform.OS === "android" ? event.nativeEvent.point : undefined);
    }}
  >
    <View
      accessible
      role={marker.onPress ? "button" : "img"}
      aria-label={marker.accessibilityLabel}
      accessibilityActions={marker.onPress && [{ name: "activate" }]}
      onAccessibilityAction={() => onPress()}
      onLayout={({ nativeEvent }) => onSizeChange(nativeEvent.layout)}
    >
      {marker.content}
    </View>
  </Marker>
);
