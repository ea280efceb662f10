import { addMonths } from "date-fns/addMonths";
import { subMinutes } from "date-fns/subMinutes";
import { createStore } from "zustand/vanilla";
import type {
  BillingPlan,
  BillingService,
  PurchaseResult,
  StoreEntitlement,
} from "@/lib/services/billing.types";

const PLANS: BillingPlan[] = [
  { id: "yearly", period: "year", price: 29.99, currencyCode: "GBP" },
  { id: "monthly", period: "month", price: 3.99, currencyCode: "GBP" },
];

const MONTHS_PER_PERIOD = { month: 1, year: 12 } as const;

/** With "failure", `restore` rejects as well as `purchase`. */
export type BillingOutcome = "success" | "cancellation" | "failure";

type Subscription = { planId: string; expiresAt: string };

type BillingState = {
  outcome: BillingOutcome;
  delayMs: number;
  /** The store account's subscription. */
  subscription: Subscription | null;
  hasReceiptOnDevice: boolean;
};

const createSubscription = (planId: string): Subscription => {
  const plan = PLANS.find(({ id }) => id === planId);
  if (plan === undefined) {
    throw new Error(`unknown planId ${planId}`);
  }
  return { planId, expiresAt: addMonths(new Date(), MONTHS_PER_PERIOD[plan.period]).toISOString() };
};

const formatReceipt = ({ planId, expiresAt }: Subscription): string =>
  `fake:${planId}:${expiresAt}`;

export class FakeBilling implements BillingService {
  readonly store = createStore<BillingState>(() => ({
    outcome: "success",
    delayMs: 0,
    subscription: null,
    hasReceiptOnDevice: false,
  }));

  getPlans = async (): Promise<BillingPlan[]> => PLANS;

  purchase = async (planId: string): Promise<PurchaseResult> => {
    await this.simulateStoreRequest();
    if (this.store.getState().outcome === "cancellation") {
      return { outcome: "cancelled" };
    }
    const subscription = createSubscription(planId);
    this.store.setState({ subscription, hasReceiptOnDevice: true });
    return { outcome: "purchased", receipt: formatReceipt(subscription) };
  };

  restore = async (): Promise<StoreEntitlement | null> => {
    await this.simulateStoreRequest();
    this.store.setState({ hasReceiptOnDevice: true });
    return this.getEntitlement();
  };

  getEntitlement = async (): Promise<StoreEntitlement | null> => {
    const { subscription, hasReceiptOnDevice } = this.store.getState();
    return subscription && hasReceiptOnDevice ? { receipt: formatReceipt(subscription) } : null;
  };

  setOutcome(outcome: BillingOutcome): void {
    this.store.setState({ outcome });
  }

  /** Delays `purchase` and `restore`. */
  setDelayMs(delayMs: number): void {
    this.store.setState({ delayMs });
  }

  /** Simulates a purchase made on another device, which only `restore` finds. */
  addRestorablePurchase(planId: string): void {
    this.store.setState({ subscription: createSubscription(planId), hasReceiptOnDevice: false });
  }

  expireEntitlement(): void {
    const expiresAt = subMinutes(new Date(), 1).toISOString();
    this.store.setState(({ subscription }) => ({
      subscription: subscription && { ...subscription, expiresAt },
    }));
  }

  private async simulateStoreRequest(): Promise<void> {
    const { delayMs } = this.store.getState();
    if (delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    if (this.store.getState().outcome === "failure") {
      throw new Error("the store refused the request");
    }
  }
}
