import { encode } from "jpeg-js";

const BYTES_PER_PIXEL = 4;
const MAX_JPEG_QUALITY = 100;

export type Bitmap = {
  width: number;
  height: number;
  /** Returns red, green and blue, each 0 to 255. */
  getPixel: (x: number, y: number) => ArrayLike<number>;
};

export const buildJpeg = ({
  width = 16,
  height = 12,
  getPixel = () => [43, 63, 203],
}: Partial<Bitmap> = {}): Uint8Array<ArrayBuffer> => {
  const data = new Uint8Array(width * height * BYTES_PER_PIXEL);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      data.set(getPixel(x, y), (y * width + x) * BYTES_PER_PIXEL);
    }
  }
  return new Uint8Array(encode({ width, height, data }, MAX_JPEG_QUALITY).data);
};
