import type { FakeApi } from "@dev/fake-api/FakeApi";
import { requireToken } from "@dev/fake-api/require-token";
import { Hono } from "hono";
import { HTTPException } from "hono/http-exception";
import { z } from "zod";
import type {
  CodeCredentials,
  CodeRequest,
  PasswordCredentials,
} from "@/lib/api/generated/types.gen";

const codeRequestSchema = z.object({
  email: z.string().trim().toLowerCase().pipe(z.email()),
}) satisfies z.ZodType<CodeRequest>;

const codeCredentialsSchema = codeRequestSchema.extend({
  code: z.string().transform((code) => code.replace(/[\s-]/g, "")),
  password: z.string().optional(),
}) satisfies z.ZodType<CodeCredentials>;

const passwordCredentialsSchema = codeRequestSchema.extend({
  password: z.string(),
}) satisfies z.ZodType<PasswordCredentials>;

export const createAuthRoutes = (api: FakeApi): Hono => {
  const routes = new Hono();

  routes.post("/code", async (context) => {
    api.sendCode(codeRequestSchema.parse(await context.req.json()).email);
    return context.body(null, 204);
  });

  routes.post("/verify", async (context) => {
    const { email, code, password } = codeCredentialsSchema.parse(await context.req.json());
    if (!api.consumeCode(email, code)) {
      throw new HTTPException(401, { message: "code is invalid or expired" });
    }
    const { token } = api.createAccount(email);
    const account = api.getAccount(email);
    if (password !== undefined) {
      account.password = password;
      account.tokens.clear();
      account.tokens.add(token);
    }
    return context.json({ token, user: account.getUser() });
  });

  routes.post("/password", async (context) => {
    const { email, password } = passwordCredentialsSchema.parse(await context.req.json());
    if (api.accountsByEmail.get(email)?.password !== password) {
      throw new HTTPException(401, { message: "email or password is incorrect" });
    }
    return context.json(api.createAccount(email));
  });

  routes.post("/sign-out", requireToken(api), (context) => {
    context.var.account.tokens.delete(context.var.token);
    return context.body(null, 204);
  });

  return routes;
};
