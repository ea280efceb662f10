import { createStore } from "zustand/vanilla";
import type { ConnectivityService } from "@/lib/services/connectivity.types";

export class FakeConnectivity implements ConnectivityService {
  readonly store = createStore(() => ({ isOnline: true }));

  isOnline = (): boolean => this.store.getState().isOnline;

  subscribe = (listener: (isOnline: boolean) => void): (() => void) =>
    this.store.subscribe((state, previousState) => {
      if (state.isOnline !== previousState.isOnline) {
        listener(state.isOnline);
      }
    });

  setOnline(isOnline: boolean): void {
    this.store.setState({ isOnline });
  }

  /** Returns a fetch that rejects with a network error while offline. */
  wrapFetch(fetchOnline: typeof fetch): typeof fetch {
    return async (input, init) => {
      if (!this.isOnline()) {
        throw new TypeError("Network request failed");
      }
      return fetchOnline(input, init);
    };
  }
}
