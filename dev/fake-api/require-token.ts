import type { MiddlewareHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import type { FakeAccount } from "./FakeAccount";
import type { FakeApi } from "./FakeApi";

export type SignedInEnv = { Variables: { account: FakeAccount; token: string } };

export const requireToken =
  (api: FakeApi): MiddlewareHandler<SignedInEnv> =>
  async (context, next) => {
    const token = context.req.header("Authorization")?.replace(/^Bearer /, "") ?? "";
    const account = [...api.accountsByEmail.values()].find(({ tokens }) => tokens.has(token));
    if (account === undefined || api.isUnauthorized) {
      throw new HTTPException(401, { message: "bearer token is missing or invalid" });
    }
    context.set("account", account);
    context.set("token", token);
    await next();
  };
