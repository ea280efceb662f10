import type { FakeAccount } from "@dev/fake-api/FakeAccount";
import type { SignedInEnv } from "@dev/fake-api/require-token";
import { isFuture } from "date-fns/isFuture";
import { Hono } from "hono";
import { HTTPException } from "hono/http-exception";
import { z } from "zod";
import type { Entitlement, ReceiptRequest } from "@/lib/api/generated/types.gen";

/** `fake:<planId>:<ISO expiry>`, as FakeBilling writes it. */
const RECEIPT_PATTERN = /^fake:[^:]+:(.+)$/;

const expirySchema = z.iso.datetime({ offset: true });

const buildEntitlement = ({ premiumUntil }: FakeAccount): Entitlement => ({
  plan: premiumUntil !== null && isFuture(premiumUntil) ? "premium" : "free",
  premiumUntil,
  source: premiumUntil === null ? null : "fake",
});

export const billingRoutes = new Hono<SignedInEnv>()
  .get("/entitlement", (context) => context.json(buildEntitlement(context.var.account)))
  .post("/receipts", async (context) => {
    const { receipt } = await context.req.json<ReceiptRequest>();
    const expiry = expirySchema.safeParse(RECEIPT_PATTERN.exec(receipt)?.[1]).data;
    if (expiry === undefined) {
      throw new HTTPException(422, { message: "receipt could not be verified" });
    }
    context.var.account.premiumUntil = new Date(expiry).toISOString();
    return context.json(buildEntitlement(context.var.account));
  });
