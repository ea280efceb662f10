import { FakeBilling } from "./FakeBilling";

jest.useFakeTimers({ now: new Date("2027-01-10T12:00:00Z") });

describe("FakeBilling", () => {
  it.each([
    ["monthly", "fake:monthly:2027-02-10T12:00:00.000Z"],
    ["yearly", "fake:yearly:2028-01-10T12:00:00.000Z"],
  ])("issues a receipt for one period of the %s plan", async (planId, expectedReceipt) => {
    expect(await new FakeBilling().purchase(planId)).toEqual({
      outcome: "purchased",
      receipt: expectedReceipt,
    });
  });

  it("holds no receipt after a cancelled purchase", async () => {
    const billing = new FakeBilling();
    billing.setOutcome("cancellation");

    await billing.purchase("monthly");

    expect(await billing.getEntitlement()).toBeNull();
  });

  it("gives an expired entitlement a past expiry", async () => {
    const billing = new FakeBilling();
    await billing.purchase("monthly");

    billing.expireEntitlement();

    expect(await billing.getEntitlement()).toEqual({
      receipt: "fake:monthly:2027-01-10T11:59:00.000Z",
    });
  });

  it("finds another device's purchase only through restore", async () => {
    const billing = new FakeBilling();
    billing.addRestorablePurchase("yearly");

    expect(await billing.getEntitlement()).toBeNull();
    expect(await billing.restore()).toEqual({ receipt: "fake:yearly:2028-01-10T12:00:00.000Z" });
  });
});
