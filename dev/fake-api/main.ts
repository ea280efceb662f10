import { serve } from "@hono/node-server";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { z } from "zod";
import { FakeApi } from "./FakeApi";
import { LISBON_PLACES } from "./lisbon-places";

const DEFAULT_PORT = 3000;
const LOOPBACK_HOST = "127.0.0.1";

const switchesSchema = z.object({
  latencyMs: z.int().min(0),
  isUnavailable: z.boolean(),
  isUnauthorized: z.boolean(),
});

const port = Number(process.env.PORT || DEFAULT_PORT);
const controlUrl = `http://${LOOPBACK_HOST}:${port + 1}`;
const api = new FakeApi(({ to, subject }) => console.log(`E-mail to ${to}: ${subject}`));
api.nearbyPlaces = LISBON_PLACES;

// The browser preview is served from another origin.
const apiApp = new Hono().use(cors()).all("*", (context) => api.fetch(context.req.raw));

const controlApp = new Hono()
  .get("/messages", (context) => {
    const recipient = context.req.query("to")?.toLowerCase();
    return context.json(api.messages.filter(({ to }) => to === recipient));
  })
  .get("/switches", (context) => context.json(switchesSchema.parse(api)))
  .patch("/switches", async (context) => {
    const { data, error } = switchesSchema
      .partial()
      .strict()
      .safeParse(await context.req.json());
    if (error) {
      return context.text(z.prettifyError(error), 400);
    }
    return context.json(switchesSchema.parse(Object.assign(api, data)));
  });

// The inbox listens first, so a client that waits for /health can use both.
serve({ fetch: controlApp.fetch, hostname: LOOPBACK_HOST, port: port + 1 }, () => {
  serve({ fetch: apiApp.fetch, hostname: process.env.HOST, port }, () => {
    console.log(`Fake API: http://localhost:${port}`);
    console.log(`Inbox: ${controlUrl}/messages?to=ADDRESS`);
    console.log(
      `Switches: curl -X PATCH ${controlUrl}/switches -d '${JSON.stringify(switchesSchema.parse(api))}'`,
    );
  });
});
