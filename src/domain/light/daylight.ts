import { millisecondsInDay } from "date-fns/constants";
import { getPosition, getTimes, type SunTimes } from "suncalc";
import type { Coordinates } from "@/domain/records/spot";

// The apparent altitude of the sun's center at suncalc's sunrise and sunset.
const HORIZON_ALTITUDE_DEGREES = -0.35;

const LIGHT_EVENT_NAMES = ["sunrise", "goldenHourEnd", "goldenHourStart", "sunset"] as const;

type LightEventName = (typeof LIGHT_EVENT_NAMES)[number];

/**
 * `goldenHourEnd` is in the morning and `goldenHourStart` in the evening. An event is null on a
 * day when the sun does not cross its altitude.
 */
export type Daylight = Record<LightEventName, Date | null> & {
  solarNoon: Date;
  dayType: "regular" | "lowSun" | "polarDay" | "polarNight";
};

/** In degrees: `azimuth` clockwise from north, `altitude` above the horizon. */
type SunPosition = { azimuth: number; altitude: number };

type LightEvent = { name: LightEventName; time: Date };

const getDayType = (times: SunTimes): Daylight["dayType"] => {
  if (times.sunrise === null && times.sunset === null) {
    return times.alwaysUp ? "polarDay" : "polarNight";
  }
  return times.goldenHourEnd === null && times.goldenHour === null ? "lowSun" : "regular";
};

/** Uses the solar day at `coordinates`, so the result does not depend on the device's time zone. */
export const calculateDaylight = ({ lat, lng }: Coordinates, instant: Date): Daylight => {
  const times = getTimes(instant, lat, lng);
  const { sunrise, goldenHourEnd, solarNoon, goldenHour, sunset } = times;
  const dayType = getDayType(times);
  return { sunrise, goldenHourEnd, solarNoon, goldenHourStart: goldenHour, sunset, dayType };
};

/** Returns null while the sun is below the horizon. */
export const findSunPosition = ({ lat, lng }: Coordinates, instant: Date): SunPosition | null => {
  const { azimuth, altitude } = getPosition(instant, lat, lng);
  return altitude < HORIZON_ALTITUDE_DEGREES ? null : { azimuth, altitude: Math.max(0, altitude) };
};

/** Returns null when the light changes neither today nor tomorrow, as in polar day and night. */
export const findNextLightEvent = (coordinates: Coordinates, now: Date): LightEvent | null => {
  for (const instant of [now, new Date(now.getTime() + millisecondsInDay)]) {
    const daylight = calculateDaylight(coordinates, instant);
    for (const name of LIGHT_EVENT_NAMES) {
      const time = daylight[name];
      if (time !== null && time > now) {
        return { name, time };
      }
    }
  }
  return null;
};
