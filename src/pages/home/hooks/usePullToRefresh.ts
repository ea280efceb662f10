import { useState } from "react";
import { useAccount } from "@/lib/account/AccountContext";

/** The indicator waits for the records only; photo uploads continue behind it. */
export const usePullToRefresh = (): { refreshing: boolean; onRefresh: () => void } => {
  const { syncEngine } = useAccount();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    refreshing: isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void syncEngine.syncNow().finally(() => setIsRefreshing(false));
    },
  };
};
