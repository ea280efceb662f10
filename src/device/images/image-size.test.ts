import { fitToMaxEdge } from "./image-size";

describe("fitToMaxEdge", () => {
  it.each([
    ["reduces a landscape image by its width", 4032, 3024, { width: 2048, height: 1536 }],
    ["reduces a portrait image by its height", 3024, 4032, { width: 1536, height: 2048 }],
    ["keeps the size of a smaller image", 800, 600, { width: 800, height: 600 }],
    ["keeps at least one pixel on the short edge", 10_000, 1, { width: 2048, height: 1 }],
  ])("%s", (_, width, height, expectedSize) => {
    expect(fitToMaxEdge({ width, height }, 2048)).toEqual(expectedSize);
  });
});
