import round from "lodash/round";
import { getCompassPoint } from "@/domain/geo/geodesy";
import type { UnitSystem } from "@/domain/records/profile";
import { formatNumber } from "./format-number";
import { i18n } from "./i18n";

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
const MAX_DISTANCE_WITH_DECIMAL = 10;

const DISTANCE_SCALES = {
  metric: {
    smallUnit: "meters",
    smallUnitMeters: 1,
    largeUnit: "kilometers",
    largeUnitMeters: 1000,
  },
  imperial: {
    smallUnit: "feet",
    smallUnitMeters: METERS_PER_FOOT,
    largeUnit: "miles",
    largeUnitMeters: METERS_PER_MILE,
  },
} as const;

const SMALL_UNIT_LIMIT = 1000;

/** "460 m", "1.2 km" or "27 km": no more digits than a phone's position can support. */
export const formatDistance = (distanceMeters: number, unitSystem: UnitSystem): string => {
  const { smallUnit, smallUnitMeters, largeUnit, largeUnitMeters } = DISTANCE_SCALES[unitSystem];
  const smallValue = round(distanceMeters / smallUnitMeters, -1);
  if (smallValue < SMALL_UNIT_LIMIT) {
    return i18n.t(`map.units.${smallUnit}`, { value: formatNumber(smallValue) });
  }
  const largeValue = distanceMeters / largeUnitMeters;
  const value = formatNumber(
    largeValue > MAX_DISTANCE_WITH_DECIMAL ? round(largeValue) : largeValue,
  );
  return i18n.t(`map.units.${largeUnit}`, { value });
};

/** "north-east" */
export const formatBearing = (bearing: number): string =>
  i18n.t(`map.compassPoints.${getCompassPoint(bearing)}`);
