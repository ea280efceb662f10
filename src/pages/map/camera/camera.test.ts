import { getVisibleCenter } from "./camera";

const VIEWPORT = {
  center: { lat: 39, lng: 181 },
  zoom: 8,
  bounds: { north: 40, south: 38, east: 182, west: 180 },
};

it("finds the center of the map that a sheet leaves uncovered", () => {
  const padding = { top: 0, right: 0, bottom: 400, left: 0 };

  expect(getVisibleCenter(VIEWPORT, 800, padding).lat).toBe(39.5);
});

it("gives a valid longitude after a pan across the antimeridian", () => {
  expect(getVisibleCenter(VIEWPORT, 800, undefined).lng).toBe(-179);
});
