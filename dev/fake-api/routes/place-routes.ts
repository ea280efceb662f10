import type { FakeApi } from "@dev/fake-api/FakeApi";
import { getDistance } from "geolib";
import { Hono } from "hono";
import sortBy from "lodash/sortBy";
import { z } from "zod";

const MAX_RADIUS_METERS = 3000;
const MAX_PLACE_COUNT = 20;

const nearbyQuerySchema = z.object({
  lat: z.coerce.number().min(-90).max(90),
  lng: z.coerce.number().min(-180).max(180),
  radius: z.coerce.number().min(1).max(MAX_RADIUS_METERS).default(MAX_RADIUS_METERS),
  type: z.string().optional(),
});

export const createPlaceRoutes = (api: FakeApi): Hono =>
  new Hono().get("/", (context) => {
    const { radius, type, ...center } = nearbyQuerySchema.parse(context.req.query());
    const places = api.nearbyPlaces
      .filter((place) => type === undefined || place.type === type)
      .filter((place) => getDistance(center, place) <= radius);
    return context.json(
      sortBy(places, (place) => getDistance(center, place)).slice(0, MAX_PLACE_COUNT),
    );
  });
