export type BillingPlan = {
  id: string;
  period: "month" | "year";
  /** In the currency's major unit, such as 3.99. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
};

/** The store's proof of a purchase. It grants nothing until the server has verified it. */
export type StoreEntitlement = { receipt: string };

export type PurchaseResult =
  ({ outcome: "purchased" } & StoreEntitlement) | { outcome: "cancelled" };

export type BillingService = {
  getPlans: () => Promise<BillingPlan[]>;
  /** Rejects when the store refuses the purchase. */
  purchase: (planId: string) => Promise<PurchaseResult>;
  /** Asks the store account for an earlier purchase; it may prompt the user. */
  restore: () => Promise<StoreEntitlement | null>;
  /** Returns the latest receipt on this device, without prompting. */
  getEntitlement: () => Promise<StoreEntitlement | null>;
};
