import { serializeHex } from "culori/fn";
import { getSquareAround, type Point, type Size } from "@/domain/photos/image-geometry";

const BYTES_PER_PIXEL = 4;
const MAX_CHANNEL_VALUE = 255;

/** `data` holds RGBA pixels, row by row. */
export type Bitmap = Size & { data: Uint8Array };

/** Takes red, green and blue, each 0 to 255. */
export const convertRgbToHex = ([red = 0, green = 0, blue = 0]: Iterable<number>): string =>
  serializeHex({
    mode: "rgb",
    r: red / MAX_CHANNEL_VALUE,
    g: green / MAX_CHANNEL_VALUE,
    b: blue / MAX_CHANNEL_VALUE,
  });

/** `point` is normalised: both coordinates are 0 to 1. */
export const getPixelColor = (bitmap: Bitmap, point: Point): string => {
  const { x, y } = getSquareAround(point, 1, bitmap);
  const offset = (y * bitmap.width + x) * BYTES_PER_PIXEL;
  return convertRgbToHex(bitmap.data.subarray(offset, offset + BYTES_PER_PIXEL));
};
