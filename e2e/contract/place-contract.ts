import { expect, test } from "@playwright/test";
import { getDistance } from "geolib";
import sortBy from "lodash/sortBy";
import { findNearbyPlaces, getMapAttribution, getMapTile } from "@/lib/api/generated/sdk.gen";
import { type ApiTarget, signIn } from "./api-target";

const LISBON = { lat: 38.7107, lng: -9.1424 };

export const definePlaceContract = (target: ApiTarget): void => {
  test("lists nearby places nearest first", async () => {
    const { client } = await signIn(target);

    const { data: places } = await findNearbyPlaces({ client, query: LISBON });

    const distances = places.map((place) => getDistance(LISBON, place));
    expect(distances.length).toBeGreaterThan(1);
    expect(distances).toEqual(sortBy(distances));
  });

  test("filters nearby places by type", async () => {
    const { client } = await signIn(target);

    const { data: places } = await findNearbyPlaces({
      client,
      query: { ...LISBON, type: "garden" },
    });

    expect(new Set(places.map(({ type }) => type))).toEqual(new Set(["garden"]));
  });

  test("lists no place in the open sea", async () => {
    const { client } = await signIn(target);

    const { data: places } = await findNearbyPlaces({ client, query: { lat: 35, lng: -40 } });

    expect(places).toEqual([]);
  });

  test("serves a map tile as an image", async () => {
    const { client } = await signIn(target);

    const { data: tile } = await getMapTile({
      client,
      path: { colorScheme: "dark", z: 0, x: 0, y: 0 },
    });

    expect(tile.type).toMatch(/^image\//);
  });

  test("credits the schematic map", async () => {
    const { client } = await signIn(target);
    const viewport = { zoom: 12, north: 39, south: 38, east: -9, west: -10 };

    const { data } = await getMapAttribution({
      client,
      query: { colorScheme: "light", ...viewport },
    });

    expect(data.provider).toBe("schematic");
  });
};
