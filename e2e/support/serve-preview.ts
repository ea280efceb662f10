import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { PREVIEW_PORT } from "./addresses";

const EXPORT_DIRECTORY = "dev/preview/dist";

const app = new Hono()
  .use(serveStatic({ root: EXPORT_DIRECTORY }))
  .use(serveStatic({ root: EXPORT_DIRECTORY, path: "index.html" }));

serve({ fetch: app.fetch, hostname: "127.0.0.1", port: Number(PREVIEW_PORT) });
