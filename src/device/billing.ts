import type { BillingService } from "@/lib/services/billing.types";

/** The app has no store billing, so it offers no plan and holds no receipt. */
export const billing: BillingService = {
  getPlans: async () => [],
  purchase: async (planId) => {
    throw new Error(`planId ${planId} cannot be purchased: store billing is unavailable`);
  },
  restore: async () => null,
  getEntitlement: async () => null,
};
