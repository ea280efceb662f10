declare module "@lokesh.dhakar/quantize" {
  type Rgb = [red: number, green: number, blue: number];

  // `map` is omitted: it assigns an undeclared variable, which throws in the ES module build.
  type ColorMap = { palette: () => Rgb[] };

  /** Takes at least one RGB pixel. */
  export default function quantize(pixels: Rgb[], maxColorCount: number): ColorMap;
}
