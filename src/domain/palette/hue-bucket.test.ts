import { groupSwatchesByHue } from "./hue-bucket";

it.each([
  ["#cf4630", "red"],
  ["#d0202a", "red"],
  ["#c8702a", "orange"],
  ["#d9a32a", "yellow"],
  ["#f2c230", "yellow"],
  ["#7fa046", "lime"],
  ["#3f6f3a", "green"],
  ["#1f9a5e", "emerald"],
  ["#2f7f78", "teal"],
  ["#3f7f9c", "azure"],
  ["#2b3fcb", "blue"],
  ["#7a3fb8", "violet"],
  ["#c030c0", "magenta"],
  ["#c25579", "rose"],
])("puts %s in the %s bucket", (swatch, expectedBucket) => {
  expect(groupSwatchesByHue([swatch])).toMatchObject([{ bucket: expectedBucket }]);
});

it.each(["#000000", "#ffffff", "#8c867a", "#fffdf5"])(
  "treats the low-chroma %s as neutral",
  (swatch) => {
    expect(groupSwatchesByHue([swatch])).toMatchObject([{ bucket: "neutral" }]);
  },
);

it("names a swatch that is not a hexadecimal colour", () => {
  expect(() => groupSwatchesByHue(["ochre"])).toThrow('swatch "ochre" is not a hexadecimal colour');
});
