import { useSyncExternalStore } from "react";
import { useServices } from "@/lib/services/ServicesContext";

export const useIsOnline = (): boolean => {
  const { connectivity } = useServices();
  return useSyncExternalStore(
    (listener) => connectivity.subscribe(listener),
    () => connectivity.isOnline(),
  );
};
