import { convertLrgbToRgb, convertRgbToLrgb } from "culori/fn";
import chunk from "lodash/chunk";
import clamp from "lodash/clamp";
import sum from "lodash/sum";
import zipWith from "lodash/zipWith";
import { buildValueMatrices, type FilterColorSpace, type ValueMode } from "./value-matrices";

/** Follows the SVG specification, which clamps the result of each filter primitive. */
const applyMatrix = (rgba: number[], matrix: number[]) =>
  chunk(matrix, 5).map((row) =>
    clamp(sum(zipWith(row, [...rgba, 1], (factor, channel) => factor * channel)), 0, 1),
  );

/** Takes and returns an sRGB gray, 0 to 255. */
const filterGray = (gray: number, mode: ValueMode, colorSpace: FilterColorSpace) => {
  const isLinear = colorSpace === "linearRGB";
  const input = isLinear ? convertRgbToLrgb({ r: gray / 255, g: 0, b: 0 }).r : gray / 255;
  const [r = 0] = buildValueMatrices(mode, colorSpace).reduce(applyMatrix, [
    input,
    input,
    input,
    1,
  ]);
  return Math.round(255 * (isLinear ? convertLrgbToRgb({ r, g: 0, b: 0 }).r : r));
};

it.each([
  { name: "green", rgba: [0, 1, 0, 1], expectedGray: 0.7152 },
  { name: "blue", rgba: [0, 0, 1, 1], expectedGray: 0.0722 },
])("draws $name as the gray of its luminance", ({ rgba, expectedGray }) => {
  const filteredRgba = buildValueMatrices("grayscale", "linearRGB").reduce(applyMatrix, rgba);

  expect(filteredRgba).toEqual([expectedGray, expectedGray, expectedGray, 1]);
});

describe.each(["sRGB", "linearRGB"] as const)("in %s", (colorSpace) => {
  it.each([
    ["twoSteps", [36, 36, 36, 245, 245, 245]],
    ["threeSteps", [36, 36, 140, 140, 245, 245]],
    ["fourSteps", [36, 105, 105, 175, 175, 245]],
  ] as const)("%s divides the grays evenly", (mode, expectedGrays) => {
    const grays = [0, 75, 115, 140, 180, 255].map((gray) => filterGray(gray, mode, colorSpace));

    expect(grays).toEqual(expectedGrays);
  });
});
