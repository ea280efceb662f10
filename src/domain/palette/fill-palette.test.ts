import range from "lodash/range";
import { fillPalette } from "./fill-palette";

const RED = [210, 50, 40];
const BLUE = [40, 60, 200];
const PAPER = [247, 240, 226];

const repeatPixel = (rgb: number[], count: number) => range(count).map(() => rgb);

const buildBitmap = (pixels: number[][]) => ({
  width: pixels.length,
  height: 1,
  data: new Uint8Array(pixels.flatMap((rgb) => [...rgb, 255])),
});

it("suggests the one colour of a flat image", () => {
  expect(fillPalette([], buildBitmap(repeatPixel(BLUE, 30)))).toEqual(["#283cc8"]);
});

it("finds each colour on a mostly blank sheet", () => {
  const pixels = [...repeatPixel(PAPER, 900), ...repeatPixel(RED, 30), ...repeatPixel(BLUE, 30)];

  expect(fillPalette([], buildBitmap(pixels)).sort()).toEqual(["#283cc8", "#d23228", "#f7f0e2"]);
});

it("finds a small accent among many shades of another colour", () => {
  const sea = range(3000).map((index) => [
    20 + (index % 61),
    70 + (index % 97),
    120 + (index % 113),
  ]);

  expect(fillPalette([], buildBitmap([...sea, ...repeatPixel(RED, 45)]))).toContain("#d23228");
});

it("suggests one swatch for shades that look alike", () => {
  const pixels = range(600).map((index) => [40 + (index % 7), 60 + (index % 11), 200]);

  expect(fillPalette([], buildBitmap(pixels))).toHaveLength(1);
});

it("ignores a speck", () => {
  const pixels = [...repeatPixel(RED, 3), ...repeatPixel(BLUE, 3000)];

  expect(fillPalette([], buildBitmap(pixels))).toEqual(["#283cc8"]);
});

it("stops at six swatches", () => {
  const pixels = range(3000).map((index) => [index % 251, (index * 7) % 241, (index * 13) % 239]);

  expect(fillPalette([], buildBitmap(pixels))).toHaveLength(6);
});

it("keeps the existing swatches and adds none that resembles them", () => {
  const pixels = [...repeatPixel(RED, 30), ...repeatPixel(BLUE, 30)];

  expect(fillPalette(["#d0352a"], buildBitmap(pixels))).toEqual(["#d0352a", "#283cc8"]);
});
