import { serializeHex } from "culori/fn";
import mean from "lodash/mean";
import range from "lodash/range";
import unzip from "lodash/unzip";
import { getSquareAround, type Point, type Size } from "@/domain/photos/image-geometry";

const BYTES_PER_PIXEL = 4;
const MAX_CHANNEL_VALUE = 255;

/** `data` holds RGBA pixels, row by row. */
export type Bitmap = Size & { data: Uint8Array };

/** Each channel is 0 to 255. */
export type Rgb = [red: number, green: number, blue: number];

const getPixel = ({ data }: Bitmap, pixelIndex: number): Rgb => {
  const [red = 0, green = 0, blue = 0] = data.subarray(pixelIndex * BYTES_PER_PIXEL);
  return [red, green, blue];
};

const convertRgbToHex = ([red = 0, green = 0, blue = 0]: number[]): string =>
  serializeHex({
    mode: "rgb",
    r: red / MAX_CHANNEL_VALUE,
    g: green / MAX_CHANNEL_VALUE,
    b: blue / MAX_CHANNEL_VALUE,
  });

/** `point` is normalized: both coordinates are 0 to 1. */
export const getPixelColor = (bitmap: Bitmap, point: Point): string => {
  const { x, y } = getSquareAround(point, 1, bitmap);
  return convertRgbToHex(getPixel(bitmap, y * bitmap.width + x));
};

export const getMeanColor = (pixels: Rgb[]): string => convertRgbToHex(unzip(pixels).map(mean));

export const samplePixels = (bitmap: Bitmap, stride: number): Rgb[] =>
  range(0, bitmap.width * bitmap.height, stride).map((pixelIndex) => getPixel(bitmap, pixelIndex));
