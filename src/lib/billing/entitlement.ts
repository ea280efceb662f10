import type { Timestamp } from "@/domain/records/synced-record";
import type { Account } from "@/lib/account/account";
import { getEntitlement, submitReceipt } from "@/lib/api/generated/sdk.gen";
import type { Entitlement } from "@/lib/api/generated/types.gen";
import {
  type DeviceValue,
  readDeviceValue,
  writeDeviceValue,
} from "@/lib/database/repositories/device-value-repository";
import type { BillingService } from "@/lib/services/billing.types";

/** The server's last answer, so that limits are checked offline. */
export const PREMIUM_UNTIL: DeviceValue<Timestamp | null> = {
  key: "premiumUntil",
  defaultValue: null,
};

/** The device's receipt belongs only to an account that bought or restored on this device. */
const OWNS_STORE_RECEIPT: DeviceValue<boolean> = { key: "ownsStoreReceipt", defaultValue: false };

const cacheEntitlement = (account: Account, entitlement: Entitlement): Promise<void> =>
  account.store.write((db) => writeDeviceValue(db, PREMIUM_UNTIL, entitlement.premiumUntil));

/** If the server cannot be reached, the next `refreshEntitlement` submits the receipt again. */
export const redeemReceipt = async (account: Account, receipt: string): Promise<Entitlement> => {
  // A paid receipt has to reach the server from a full phone too.
  await account.store
    .write((db) => writeDeviceValue(db, OWNS_STORE_RECEIPT, true))
    .catch((error: unknown) => console.warn("storing OWNS_STORE_RECEIPT failed", error));
  const { data: entitlement } = await submitReceipt({ client: account.api, body: { receipt } });
  await cacheEntitlement(account, entitlement);
  return entitlement;
};

/** Picks up renewals, expiries and purchases made on other devices. */
export const refreshEntitlement = async (
  account: Account,
  billing: BillingService,
): Promise<Entitlement> => {
  const ownsReceipt = await account.store.read((db) => readDeviceValue(db, OWNS_STORE_RECEIPT));
  const storeEntitlement = ownsReceipt ? await billing.getEntitlement() : null;
  if (storeEntitlement !== null) {
    return redeemReceipt(account, storeEntitlement.receipt);
  }
  const { data: entitlement } = await getEntitlement({ client: account.api });
  await cacheEntitlement(account, entitlement);
  return entitlement;
};
