import { useState } from "react";
import { calculateDistanceMeters } from "@/domain/geo/geodesy";
import type { Coordinates } from "@/domain/records/spot";

const MIN_MOVEMENT_METERS = 200;

/** Follows `position` in steps of MIN_MOVEMENT_METERS, so GPS drift starts no search or camera move. */
export const useSettledPosition = (position: Coordinates | null): Coordinates | null => {
  const [settledPosition, setSettledPosition] = useState(position);

  const hasMoved =
    position !== null &&
    (settledPosition === null ||
      calculateDistanceMeters(settledPosition, position) >= MIN_MOVEMENT_METERS);
  if (hasMoved) {
    setSettledPosition(position);
  }
  return settledPosition;
};
