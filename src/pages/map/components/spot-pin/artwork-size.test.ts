import { calculateArtworkSize } from "./artwork-size";

it.each([
  [0, 32],
  [1, 38],
  [10, 51],
  [500, 56],
])("sizes the artwork of a spot with %d visits at %d points", (visitCount, expectedSize) => {
  expect(calculateArtworkSize(visitCount)).toBe(expectedSize);
});
