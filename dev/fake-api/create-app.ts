import { Hono } from "hono";
import { HTTPException } from "hono/http-exception";
import { ZodError } from "zod";
import type { ErrorResponse } from "@/lib/api/generated/types.gen";
import type { FakeApi } from "./FakeApi";
import { requireToken } from "./require-token";
import { createAccountRoutes } from "./routes/account-routes";
import { createAuthRoutes } from "./routes/auth-routes";
import { billingRoutes } from "./routes/billing-routes";
import { mapRoutes } from "./routes/map-routes";
import { photoRoutes } from "./routes/photo-routes";
import { createPlaceRoutes } from "./routes/place-routes";
import { syncRoutes } from "./routes/sync-routes";

const buildErrorResponse = (error: Error): ErrorResponse => {
  if (error instanceof ZodError) {
    const message = error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`);
    return { statusCode: 400, message };
  }
  return {
    statusCode: error instanceof HTTPException ? error.status : 500,
    message: error.message,
  };
};

export const createApp = (api: FakeApi): Hono => {
  const app = new Hono();

  app.onError((error) => {
    const body = buildErrorResponse(error);
    return Response.json(body, { status: body.statusCode });
  });

  app.use(async (_context, next) => {
    if (api.latencyMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, api.latencyMs));
    }
    if (api.isUnavailable) {
      throw new HTTPException(503, { message: "Service Unavailable" });
    }
    await next();
  });

  app.get("/health", (context) => context.json({ status: "ok" }));
  app.route("/auth", createAuthRoutes(api));
  app.route("/account", createAccountRoutes(api));

  app.use(requireToken(api));
  app.route("/sync", syncRoutes);
  app.route("/photos", photoRoutes);
  app.route("/billing", billingRoutes);
  app.route("/nearby", createPlaceRoutes(api));
  app.route("/map", mapRoutes);
  return app;
};
