import { type Bitmap, buildJpeg } from "@test/builders/jpeg";
import { decode } from "jpeg-js";
import { fitToMaxEdge } from "@/device/images/image-size";
import type { Rect, RotationDegrees } from "@/domain/photos/image-geometry";
import type { ImageService, JpegFile, JpegOptions } from "@/lib/services/image.types";
import type { InMemoryFiles } from "./InMemoryFiles";

const RGB_CHANNEL_COUNT = 3;

const decodeBitmap = (bytes: Uint8Array): Bitmap => {
  const { width, height, data } = decode(bytes, { useTArray: true, formatAsRGBA: false });
  const getPixel: Bitmap["getPixel"] = (x, y) => {
    const offset = (y * width + x) * RGB_CHANNEL_COUNT;
    return data.subarray(offset, offset + RGB_CHANNEL_COUNT);
  };
  return { width, height, getPixel };
};

const rotateBitmap = (bitmap: Bitmap, degrees: RotationDegrees): Bitmap => {
  const { width, height, getPixel } = bitmap;
  switch (degrees) {
    case 0:
      return bitmap;
    case 90:
      return { width: height, height: width, getPixel: (x, y) => getPixel(y, height - 1 - x) };
    case 180:
      return { width, height, getPixel: (x, y) => getPixel(width - 1 - x, height - 1 - y) };
    case 270:
      return { width: height, height: width, getPixel: (x, y) => getPixel(width - 1 - y, x) };
  }
};

const cropBitmap = (bitmap: Bitmap, crop: Rect): Bitmap => {
  const isInside =
    Math.min(crop.x, crop.y) >= 0 &&
    crop.x + crop.width <= bitmap.width &&
    crop.y + crop.height <= bitmap.height;
  if (!isInside) {
    throw new Error(`crop ${JSON.stringify(crop)} exceeds ${bitmap.width}x${bitmap.height}`);
  }
  return {
    width: Math.floor(crop.width),
    height: Math.floor(crop.height),
    getPixel: (x, y) => bitmap.getPixel(Math.floor(crop.x) + x, Math.floor(crop.y) + y),
  };
};

const downscaleBitmap = (bitmap: Bitmap, maxEdgePx: number): Bitmap => {
  const { width, height } = fitToMaxEdge(bitmap, maxEdgePx);
  const getPixel: Bitmap["getPixel"] = (x, y) =>
    bitmap.getPixel(
      Math.floor((x * bitmap.width) / width),
      Math.floor((y * bitmap.height) / height),
    );
  return { width, height, getPixel };
};

/** Transforms real JPEGs in JavaScript, with no timer. Any other file is rejected as undecodable. */
export class FakeImages implements ImageService {
  constructor(private readonly files: InMemoryFiles) {}

  encodeJpegFile = async (sourceUri: string, options: JpegOptions): Promise<JpegFile> => {
    const bitmap = this.transformImage(sourceUri, options);
    const uri = this.files.writeTemporaryFile(buildJpeg(bitmap));
    return { uri, width: bitmap.width, height: bitmap.height };
  };

  encodeJpegBase64 = async (sourceUri: string, options: JpegOptions): Promise<string> =>
    Buffer.from(buildJpeg(this.transformImage(sourceUri, options))).toString("base64");

  private transformImage(
    sourceUri: string,
    { rotationDegrees = 0, crop, maxEdgePx }: JpegOptions,
  ): Bitmap {
    const rotated = rotateBitmap(decodeBitmap(this.files.readBytes(sourceUri)), rotationDegrees);
    return downscaleBitmap(crop ? cropBitmap(rotated, crop) : rotated, maxEdgePx);
  }
}
