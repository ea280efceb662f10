import { findNextLightEvent, findSunPosition } from "@/domain/light/daylight";
import type { Coordinates } from "@/domain/records/spot";
import { formatTime } from "./format-date";
import { i18n } from "./i18n";

/** "Golden hour 20:38": the next change in the light at `coordinates`. */
export const formatNextLight = (coordinates: Coordinates, now: Date): string => {
  const event = findNextLightEvent(coordinates, now);
  if (event !== null) {
    return i18n.t(`map.light.next.${event.name}`, { time: formatTime(event.time.toISOString()) });
  }
  return i18n.t(
    findSunPosition(coordinates, now) ? "map.light.next.polarDay" : "map.light.next.polarNight",
  );
};
