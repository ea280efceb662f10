import { type Map as MapLibreMap, Marker } from "maplibre-gl";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";
import type { MapMarker } from "@/lib/services/map-view.types";

type PreviewMapMarkerProps = { map: MapLibreMap; marker: MapMarker; zIndex: number };

const createMarkerElement = (isPressable: boolean): HTMLElement => {
  const element = document.createElement(isPressable ? "button" : "div");
  element.role = isPressable ? "button" : "img";
  element.style.cssText = "padding: 0; border: 0; background: none";
  element.style.cursor = isPressable ? "pointer" : "inherit";
  return element;
};

export const PreviewMapMarker = ({
  map,
  marker: {
    coordinates: { lat, lng },
    anchor,
    accessibilityLabel,
    content,
    onPress,
  },
  zIndex,
}: PreviewMapMarkerProps): ReactElement => {
  const [element] = useState(() => createMarkerElement(onPress !== undefined));

  const handleClick = useEffectEvent((event: MouseEvent): void => {
    event.stopPropagation();
    onPress?.();
  });

  useEffect(() => {
    element.setAttribute("aria-label", accessibilityLabel);
    element.style.setProperty("z-index", String(zIndex));
  }, [element, accessibilityLabel, zIndex]);

  useEffect(() => {
    const marker = new Marker({ element, anchor }).setLngLat([lng, lat]).addTo(map);
    // A React handler would run after the click has reached the map.
    const clickListener = (event: MouseEvent): void => handleClick(event);
    element.addEventListener("click", clickListener);
    return () => {
      element.removeEventListener("click", clickListener);
      marker.remove();
    };
  }, [map, element, anchor, lat, lng]);

  return createPortal(content, element);
};
