import { useEntitlementRefresh } from "@/lib/billing/useEntitlementRefresh";

/** Runs the hooks that work for as long as a user is signed in, whichever screen shows. */
export const BackgroundTasks = (): null => {
  useEntitlementRefresh();
  return null;
};
