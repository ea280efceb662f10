import { useAccount } from "@/lib/account/AccountContext";
import { countSpots } from "@/lib/database/repositories/spot-repository";
import { usePremiumGate } from "./usePremiumGate";

/** The returned function resolves to whether one more spot may be saved, after any paywall. */
export const useRequireSpotCapacity = (): (() => Promise<boolean>) => {
  const { store } = useAccount();
  const { requireCapacity } = usePremiumGate();

  return async () => (await requireCapacity("savedSpots", await store.read(countSpots))) > 0;
};
