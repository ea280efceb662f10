import pTimeout from "p-timeout";
import type { Coordinates } from "@/domain/records/spot";
import { isApproximateAccuracy } from "@/domain/spots/spot-proximity";
import type { LocationService, Position } from "@/lib/services/location.types";
import type { Services } from "@/lib/services/services.types";

const POSITION_TIMEOUT_MS = 10_000;

/** Rejects when the device gives no position within POSITION_TIMEOUT_MS. */
export const readPosition = (location: LocationService): Promise<Position> =>
  pTimeout(location.getCurrentPosition(), { milliseconds: POSITION_TIMEOUT_MS });

/** Never prompts. Returns null when location is not allowed, not available or only approximate. */
export const findPreciseCoordinates = async ({
  permissions,
  location,
}: Pick<Services, "permissions" | "location">): Promise<Coordinates | null> => {
  if ((await permissions.getStatus("location")) !== "granted") {
    return null;
  }
  try {
    const { lat, lng, accuracyMeters } = await readPosition(location);
    return isApproximateAccuracy(accuracyMeters) ? null : { lat, lng };
  } catch {
    // Having no position is an expected result: indoors, or with location services turned off.
    return null;
  }
};
