import { Hono } from "hono";
import { encode } from "jpeg-js";
import { z } from "zod";
import type { MapAttribution } from "@/lib/api/generated/types.gen";

const TILE_RGBA = { light: [238, 234, 224, 255], dark: [37, 37, 41, 255] };

const tileAddressSchema = z.object({ colorScheme: z.enum(["light", "dark"]) });

/** Every tile is one pixel of a plain colour, which the map stretches. */
export const mapRoutes = new Hono()
  .get("/tiles/:colorScheme/:z/:x/:y", (context) => {
    const { colorScheme } = tileAddressSchema.parse(context.req.param());
    const { data } = encode({ width: 1, height: 1, data: new Uint8Array(TILE_RGBA[colorScheme]) });
    return context.body(new Uint8Array(data), 200, { "Content-Type": "image/jpeg" });
  })
  .get("/attribution", (context) =>
    context.json({
      provider: "schematic",
      copyright: "Schematic map, not real streets",
    } satisfies MapAttribution),
  );
