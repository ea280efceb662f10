declare module "@lokesh.dhakar/quantize" {
  /** `map` returns the colour of the cluster that holds `pixel`. */
  type ColorMap = { map: (pixel: number[]) => number[] };

  /** Takes at least one RGB pixel. */
  export default function quantize(pixels: number[][], maxColorCount: number): ColorMap;
}
