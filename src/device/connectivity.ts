import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";
import type { ConnectivityService } from "@/lib/services/connectivity.types";

/** Reports the system's own network state and sends no request. It starts as online. */
export const createConnectivity = (): ConnectivityService => {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // isInternetReachable is ignored: Android reports false wherever its own probe host is blocked.
  const applyNetworkState = ({ isConnected = true }: { isConnected?: boolean }): void => {
    if (isConnected === isOnline) {
      return;
    }
    isOnline = isConnected;
    for (const listener of listeners) {
      listener(isOnline);
    }
  };

  const refreshNetworkState = async (): Promise<void> =>
    applyNetworkState(await getNetworkStateAsync());

  addNetworkStateListener(applyNetworkState);
  // Android reports no active network while it blocks a background app, and no event afterwards.
  AppState.addEventListener("change", (appState) => {
    if (appState === "active") {
      void refreshNetworkState();
    }
  });
  void refreshNetworkState();

  return {
    isOnline: () => isOnline,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
