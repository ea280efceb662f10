import { millisecondsInMinute } from "date-fns/constants";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const subscribeToClock = (listener: () => void): (() => void) => {
  const interval = setInterval(listener, millisecondsInMinute);
  const appStateSubscription = AppState.addEventListener("change", listener);
  return () => {
    clearInterval(interval);
    appStateSubscription.remove();
  };
};

/**
 * Evaluates `selectValue` each minute and on foreground, and re-renders when its result changes.
 * The result must be the same for two instants in one minute.
 */
export const useClockValue = <T extends string | number | boolean>(
  selectValue: (now: Date) => T,
): T => useSyncExternalStore(subscribeToClock, () => selectValue(new Date()));
