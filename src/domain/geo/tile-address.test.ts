import { calculateTileAddress } from "./tile-address";

it.each([
  ["London", { lat: 51.5074, lng: -0.1278 }, 10.7, { z: 10, x: 511, y: 340 }],
  ["Sydney", { lat: -33.8688, lng: 151.2093 }, 10, { z: 10, x: 942, y: 614 }],
  ["a longitude past the antimeridian", { lat: 10, lng: 190 }, 2, { z: 2, x: 0, y: 1 }],
  ["the South Pole", { lat: -90, lng: 0 }, 2, { z: 2, x: 2, y: 3 }],
])("returns the tile that contains %s", (_name, coordinates, zoom, expectedAddress) => {
  expect(calculateTileAddress(coordinates, zoom)).toEqual(expectedAddress);
});
