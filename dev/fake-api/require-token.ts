import type { MiddlewareHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import type { ErrorResponse } from "@/lib/api/generated/types.gen";
import type { FakeAccount } from "./FakeAccount";
import type { FakeApi } from "./FakeApi";

export type SignedInEnv = { Variables: { account: FakeAccount; token: string } };

const ACCOUNT_DELETED_RESPONSE: ErrorResponse = {
  statusCode: 401,
  message: "the account of this bearer token is deleted",
  errorCode: "accountDeleted",
};

export const requireToken =
  (api: FakeApi): MiddlewareHandler<SignedInEnv> =>
  async (context, next) => {
    const token = context.req.header("Authorization")?.replace(/^Bearer /, "") ?? "";
    if (api.deletedAccounts.some(({ tokens }) => tokens.has(token))) {
      return context.json(ACCOUNT_DELETED_RESPONSE, 401);
    }
    const account = [...api.accountsByEmail.values()].find(({ tokens }) => tokens.has(token));
    if (account === undefined || api.isUnauthorized) {
      throw new HTTPException(401, { message: "bearer token is missing or invalid" });
    }
    context.set("account", account);
    context.set("token", token);
    return next();
  };
