import { openAsBlob } from "node:fs";
import { FakeBilling } from "@dev/FakeBilling";
import { readLatestCode } from "@dev/inbox";
import { type ApiClient, createApiClient } from "@/lib/api/api-client";
import { ApiError, HTTP_STATUS } from "@/lib/api/api-error";
import {
  pushChanges,
  requestCode,
  signInWithPassword,
  submitReceipt,
  uploadPhoto,
  verifyCode,
} from "@/lib/api/generated/sdk.gen";
import type { PushedChanges, SignInResult } from "@/lib/api/generated/types.gen";
import type { DemoAccount } from "./demo.types";
import { DEMO_PASSWORD } from "./demo-accounts";
import { buildDemoRecords } from "./demo-records";

/** Creates the account of `email` with the demo password. */
export const signUp = async (apiBaseUrl: string, email: string): Promise<SignInResult> => {
  const client = createApiClient({ apiBaseUrl, fetch });
  await requestCode({ client, body: { email } });
  const code = await readLatestCode(apiBaseUrl, email);
  return (await verifyCode({ client, body: { email, code, password: DEMO_PASSWORD } })).data;
};

const signInOrSignUp = async (apiBaseUrl: string, email: string): Promise<SignInResult> => {
  const client = createApiClient({ apiBaseUrl, fetch });
  try {
    return (await signInWithPassword({ client, body: { email, password: DEMO_PASSWORD } })).data;
  } catch (error) {
    if (error instanceof ApiError && error.status === HTTP_STATUS.unauthorized) {
      return signUp(apiBaseUrl, email);
    }
    throw error;
  }
};

export const pushValidChanges = async (
  client: ApiClient,
  changes: PushedChanges,
): Promise<void> => {
  const { data } = await pushChanges({ client, body: { changes } });
  if (data.rejected.length > 0) {
    throw new Error(`the server rejected records: ${JSON.stringify(data.rejected)}`);
  }
};

const purchasePremium = async (client: ApiClient): Promise<void> => {
  const result = await new FakeBilling().purchase("yearly");
  if (result.outcome === "purchased") {
    await submitReceipt({ client, body: { receipt: result.receipt } });
  }
};

/** Loads `account` through the API, unless an earlier run has. */
export const seedAccount = async (apiBaseUrl: string, account: DemoAccount): Promise<void> => {
  const { token, user } = await signInOrSignUp(apiBaseUrl, account.email);
  if (user.profile !== null) {
    return;
  }

  const client = createApiClient({ apiBaseUrl, fetch });
  client.setConfig({ auth: token });
  const { changes, photos } = await buildDemoRecords(account, user.id);
  const { profile, ...records } = changes;

  await pushValidChanges(client, records);
  for (const { record, filePath } of photos) {
    await uploadPhoto({ client, query: { photoId: record.id }, body: await openAsBlob(filePath) });
  }
  if (account.isPremium) {
    await purchasePremium(client);
  }
  // The profile goes last, because it marks the account as seeded.
  await pushValidChanges(client, { profile });
};
