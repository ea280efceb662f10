import { randomUUID } from "node:crypto";
import type { DemoAccount } from "@dev/demo/demo.types";
import { DEMO_PASSWORD } from "@dev/demo/demo-accounts";
import { seedAccount } from "@dev/demo/seed-account";
import type { Page } from "@playwright/test";
import { type ApiClient, createApiClient } from "@/lib/api/api-client";
import { signInWithPassword as requestToken } from "@/lib/api/generated/sdk.gen";
import { API_BASE_URL, PREVIEW_URL } from "./addresses";

export const createUniqueEmail = (): string => `${randomUUID().slice(0, 8)}@example.com`;

/** Seeds a private copy of `account`, and returns its e-mail address. */
export const seedAccountCopy = async (account: DemoAccount): Promise<string> => {
  const email = createUniqueEmail();
  await seedAccount(API_BASE_URL, { ...account, email });
  return email;
};

export const createSignedInClient = async (
  apiBaseUrl: string,
  email: string,
): Promise<ApiClient> => {
  const client = createApiClient({ apiBaseUrl, fetch });
  const { data } = await requestToken({ client, body: { email, password: DEMO_PASSWORD } });
  client.setConfig({ auth: data.token });
  return client;
};

export const signInWithPassword = async (page: Page, email: string): Promise<void> => {
  await page.goto(`${PREVIEW_URL}/password?${new URLSearchParams({ email })}`);
  await page.getByLabel("Password", { exact: true }).fill(DEMO_PASSWORD);
  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByRole("tab", { name: "Home" }).waitFor();
};
