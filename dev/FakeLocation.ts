import { createStore } from "zustand/vanilla";
import type { Coordinates } from "@/domain/records/spot";
import type { LocationService, Position } from "@/lib/services/location.types";

export const GPS_ACCURACY_METERS = 10;
export const CENTRAL_LISBON: Coordinates = { lat: 38.7107, lng: -9.142 };

/** With "pending", a position request never settles. */
export type LocationOutcome = "success" | "failure" | "pending";

export class FakeLocation implements LocationService {
  requestCount = 0;
  readonly store = createStore<{ position: Position; outcome: LocationOutcome }>(() => ({
    position: { ...CENTRAL_LISBON, accuracyMeters: GPS_ACCURACY_METERS },
    outcome: "success",
  }));

  getCurrentPosition = async (): Promise<Position> => {
    this.requestCount += 1;
    const { position, outcome } = this.store.getState();
    switch (outcome) {
      case "success":
        return position;
      case "failure":
        throw new Error("current location is unavailable");
      case "pending":
        return new Promise(() => {});
    }
  };

  setPosition(
    { lat, lng }: Coordinates,
    accuracyMeters: number | null = GPS_ACCURACY_METERS,
  ): void {
    this.store.setState({ position: { lat, lng, accuracyMeters } });
  }

  setOutcome(outcome: LocationOutcome): void {
    this.store.setState({ outcome });
  }
}
