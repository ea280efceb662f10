import { findNearestPaint, PAINT_FAMILIES, type Paint } from "./paint-colors";

it.each([
  ["#000000", "ivoryBlack"],
  ["#ffffff", "titaniumWhite"],
  ["#ff3b1f", "vermilion"],
  ["#2030b0", "ultramarine"],
])("finds that the paint nearest to %s is %s", (hex, expectedId) => {
  expect(findNearestPaint(hex).id).toBe(expectedId);
});

it("gives each of the 48 paints its own colour, in the form that a session stores", () => {
  const hexes = PAINT_FAMILIES.flatMap<Paint>(({ paints }) => paints).map(({ hex }) => hex);

  expect(new Set(hexes.filter((hex) => /^#[0-9a-f]{6}$/.test(hex))).size).toBe(48);
});
