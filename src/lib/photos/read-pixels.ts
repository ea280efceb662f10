import { toByteArray } from "base64-js";
import { decode } from "jpeg-js";
import { type Bitmap, getMeanColor, samplePixels } from "@/domain/palette/bitmap";
import { getSquareAround, type Point, type Size } from "@/domain/photos/image-geometry";
import type { ImageService, JpegOptions } from "@/lib/services/image.types";

// Hermes has no JIT compiler, so JavaScript decodes only a small copy of a photo.
const OVERVIEW_EDGE_PX = 128;

/** A sample this wide averages out sensor noise and the grain of the paper. */
const SAMPLE_FRACTION_OF_LONG_EDGE = 1 / 256;

const readBitmap = async (
  images: ImageService,
  uri: string,
  options: Omit<JpegOptions, "quality">,
): Promise<Bitmap> => {
  const base64 = await images.encodeJpegBase64(uri, { ...options, quality: 1 });
  return decode(toByteArray(base64), { useTArray: true });
};

export const readOverviewBitmap = (images: ImageService, uri: string): Promise<Bitmap> =>
  readBitmap(images, uri, { maxEdgePx: OVERVIEW_EDGE_PX });

/** Reads the colour at a normalized point, at the file's own resolution. */
export const readColorAt = async (
  images: ImageService,
  file: Size & { uri: string },
  point: Point,
): Promise<string> => {
  const edgePx = Math.ceil(Math.max(file.width, file.height) * SAMPLE_FRACTION_OF_LONG_EDGE);
  const crop = getSquareAround(point, edgePx, file);
  const sample = await readBitmap(images, file.uri, { crop, maxEdgePx: edgePx });
  return getMeanColor(samplePixels(sample, 1));
};
