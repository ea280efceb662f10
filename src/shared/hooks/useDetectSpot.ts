import type { Coordinates, Spot } from "@/domain/records/spot";
import { findAutoSpot } from "@/domain/spots/spot-proximity";
import { useAccount } from "@/lib/account/AccountContext";
import { listSpots } from "@/lib/database/repositories/spot-repository";
import { findPreciseCoordinates } from "@/lib/location/read-position";
import { useServices } from "@/lib/services/ServicesContext";

type SpotDetection = { coordinates: Coordinates | null; spot: Spot | null };

const EMPTY_DETECTION: SpotDetection = { coordinates: null, spot: null };

/** The returned function never prompts, never rejects, and times out. */
export const useDetectSpot = (): (() => Promise<SpotDetection>) => {
  const services = useServices();
  const { store } = useAccount();

  return async () => {
    try {
      const coordinates = await findPreciseCoordinates(services);
      if (coordinates === null) {
        return EMPTY_DETECTION;
      }
      return { coordinates, spot: findAutoSpot(await store.read(listSpots), coordinates) };
    } catch (error) {
      console.warn("detecting the spot failed", error);
      return EMPTY_DETECTION;
    }
  };
};
