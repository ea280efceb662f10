import { execFileSync } from "node:child_process";
import { type ServerType, serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { API_BASE_URL, PREVIEW_PORT } from "./addresses";

const EXPORT_DIRECTORY = "dev/preview/dist";

/** Builds the production bundle of the browser preview and serves it at PREVIEW_URL. */
export const startPreviewServer = (): ServerType => {
  execFileSync("expo", ["export", "dev/preview", "--platform", "web"], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: API_BASE_URL },
  });
  const app = new Hono()
    .use(serveStatic({ root: EXPORT_DIRECTORY }))
    .use(serveStatic({ root: EXPORT_DIRECTORY, path: "index.html" }));
  return serve({ fetch: app.fetch, hostname: "127.0.0.1", port: Number(PREVIEW_PORT) });
};
