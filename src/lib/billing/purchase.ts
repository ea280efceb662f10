import pTimeout, { TimeoutError } from "p-timeout";
import type { Account } from "@/lib/account/account";
import type { BillingService } from "@/lib/services/billing.types";
import { redeemReceipt } from "./entitlement";

const STORE_TIMEOUT_MS = 60_000;

export type PurchaseFailure = "refused" | "timeout" | "notFound" | "unverified";

export type PurchaseOutcome = "premium" | "cancelled" | PurchaseFailure;

const classifyStoreError = (error: unknown): PurchaseFailure =>
  error instanceof TimeoutError ? "timeout" : "refused";

const verifyReceipt = (account: Account, receipt: string): Promise<PurchaseOutcome> =>
  redeemReceipt(account, receipt).then(
    ({ plan }) => (plan === "premium" ? "premium" : "notFound"),
    () => "unverified",
  );

export const purchasePlan = async (
  account: Account,
  billing: BillingService,
  planId: string,
): Promise<PurchaseOutcome> => {
  try {
    const result = await pTimeout(billing.purchase(planId), { milliseconds: STORE_TIMEOUT_MS });
    return result.outcome === "cancelled" ? "cancelled" : verifyReceipt(account, result.receipt);
  } catch (error) {
    return classifyStoreError(error);
  }
};

export const restorePurchase = async (
  account: Account,
  billing: BillingService,
): Promise<PurchaseOutcome> => {
  try {
    const entitlement = await pTimeout(billing.restore(), { milliseconds: STORE_TIMEOUT_MS });
    return entitlement === null ? "notFound" : verifyReceipt(account, entitlement.receipt);
  } catch (error) {
    return classifyStoreError(error);
  }
};
