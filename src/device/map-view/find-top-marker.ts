import type { MapRef, PixelPoint } from "@maplibre/maplibre-react-native";
import type { Size } from "@/domain/photos/image-geometry";
import type { MapMarker } from "@/lib/services/map-view.types";

/** Returns the last of `markers` whose frame contains the tap. `sizes` is keyed by marker id. */
export const findTopMarker = async (
  map: MapRef,
  markers: MapMarker[],
  sizes: Map<string, Size>,
  [tapX, tapY]: PixelPoint,
): Promise<MapMarker | undefined> => {
  const containsTap = async ({ id, coordinates, anchor }: MapMarker): Promise<boolean> => {
    const size = sizes.get(id);
    if (size === undefined) {
      return false;
    }
    const [centerX, anchorY] = await map.project([coordinates.lng, coordinates.lat]);
    const centerY = anchor === "bottom" ? anchorY - size.height / 2 : anchorY;
    return (
      Math.abs(tapX - centerX) <= size.width / 2 && Math.abs(tapY - centerY) <= size.height / 2
    );
  };

  const hits = await Promise.all(markers.map(containsTap));
  return markers.findLast((_, index) => hits[index]);
};
