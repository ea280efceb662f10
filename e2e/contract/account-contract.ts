import { expect, test } from "@playwright/test";
import { buildSpot } from "@test/builders/records";
import {
  deleteAccount,
  exportAccount,
  getEntitlement,
  pullChanges,
  pushChanges,
  submitReceipt,
} from "@/lib/api/generated/sdk.gen";
import { type ApiTarget, signIn } from "./api-target";

const EXPIRIES_BY_PLAN = { premium: "2099-01-01T00:00:00.000Z", free: "2020-01-01T00:00:00.000Z" };

export const defineAccountContract = (target: ApiTarget): void => {
  for (const [plan, premiumUntil] of Object.entries(EXPIRIES_BY_PLAN)) {
    test(`has the ${plan} plan after a receipt that expires at ${premiumUntil}`, async () => {
      const { client } = await signIn(target);

      await submitReceipt({ client, body: { receipt: `fake:yearly:${premiumUntil}` } });

      expect((await getEntitlement({ client })).data).toEqual({
        plan,
        premiumUntil,
        source: "fake",
      });
    });
  }

  test("refuses a receipt that it cannot verify", async () => {
    const { client } = await signIn(target);

    await expect(submitReceipt({ client, body: { receipt: "unknown" } })).rejects.toMatchObject({
      status: 422,
    });
  });

  test("exports the user and their records", async () => {
    const { client, user } = await signIn(target);
    await pushChanges({ client, body: { changes: { spots: [buildSpot()] } } });

    const { data } = await exportAccount({ client });

    expect(data).toMatchObject({
      user,
      records: { spots: [{ name: "Harbour wall" }] },
      archives: [],
    });
  });

  test("rejects the token of a deleted account with an errorCode", async () => {
    const { client } = await signIn(target);

    await deleteAccount({ client });

    await expect(pullChanges({ client })).rejects.toMatchObject({
      status: 401,
      errorCode: "accountDeleted",
    });
  });

  test("creates a new account for the address of a deleted one", async () => {
    const { client, email, user } = await signIn(target);
    await deleteAccount({ client });

    const { user: newUser } = await signIn(target, { email });

    expect(newUser.id).not.toBe(user.id);
  });
};
