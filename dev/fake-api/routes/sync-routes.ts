import type { SignedInEnv } from "@dev/fake-api/require-token";
import { Hono } from "hono";
import { HTTPException } from "hono/http-exception";
import { z } from "zod";
import type { PushRequest } from "@/lib/api/generated/types.gen";

const MAX_PUSH_RECORD_COUNT = 500;

const pullQuerySchema = z.object({ since: z.coerce.number().int().min(0).default(0) });

export const syncRoutes = new Hono<SignedInEnv>()
  .get("/", (context) => {
    const { since } = pullQuerySchema.parse(context.req.query());
    return context.json(context.var.account.pullChanges(since));
  })
  .post("/", async (context) => {
    const { changes } = await context.req.json<PushRequest>();
    if (Object.values(changes).flat().filter(Boolean).length > MAX_PUSH_RECORD_COUNT) {
      const message = `changes: has more than ${MAX_PUSH_RECORD_COUNT} records`;
      throw new HTTPException(400, { message });
    }
    return context.json(context.var.account.pushChanges(changes));
  });
