import type { ConnectivityService } from "@/lib/services/connectivity.types";
import { FakeConnectivity } from "./FakeConnectivity";

/** Is online only while every one of `sources` is. */
export const combineConnectivity = (sources: ConnectivityService[]): ConnectivityService => {
  const combined = new FakeConnectivity();
  const updateCombined = (): void =>
    combined.setOnline(sources.every((source) => source.isOnline()));

  for (const source of sources) {
    source.subscribe(updateCombined);
  }
  updateCombined();
  return combined;
};
