import { useQuery } from "@tanstack/react-query";
import { useAccount } from "@/lib/account/AccountContext";
import { useServices } from "@/lib/services/ServicesContext";
import { refreshEntitlement } from "./entitlement";

/** Refreshes at launch, on foreground and on reconnect. After a failure the cached value stands. */
export const useEntitlementRefresh = (): void => {
  const account = useAccount();
  const { billing } = useServices();
  useQuery({
    queryKey: ["entitlement"],
    queryFn: () => refreshEntitlement(account, billing),
    notifyOnChangeProps: [],
  });
};
