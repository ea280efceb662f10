import { calculateBounds } from "./bounds";

it("encloses the center and every point", () => {
  const bounds = calculateBounds({ lat: 10, lng: 20 }, [
    { lat: 11, lng: 18 },
    { lat: 9, lng: 23 },
  ]);

  expect(bounds).toEqual({ north: 11, south: 9, east: 23, west: 18 });
});

it("keeps a minimum extent around a single point", () => {
  const bounds = calculateBounds({ lat: 0, lng: 0 }, [{ lat: 0, lng: 0 }]);

  expect(bounds).toEqual({ north: 0.002, south: -0.002, east: 0.002, west: -0.002 });
});

it("crosses the antimeridian instead of spanning the world", () => {
  const bounds = calculateBounds({ lat: 0, lng: 179.5 }, [{ lat: 0, lng: -179.5 }]);

  expect(bounds).toMatchObject({ west: 179.498, east: 180.5 });
});
