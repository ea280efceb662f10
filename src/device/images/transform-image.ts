import { ImageManipulator, type ImageResult, type SaveFormat } from "expo-image-manipulator";
import type { JpegOptions } from "@/lib/services/image.types";
import { fitToMaxEdge } from "./image-size";

/** Writes a temporary file. Decoding applies the EXIF orientation and discards all metadata. */
export const transformImage = async (
  sourceUri: string,
  { rotationDegrees = 0, crop, maxEdgePx, quality }: JpegOptions,
  format: SaveFormat,
): Promise<ImageResult> => {
  const context = ImageManipulator.manipulate(sourceUri);
  // A 12-megapixel bitmap holds 48 MB of native memory until its references are released.
  const nativeReferences: { release: () => void }[] = [context];
  try {
    if (rotationDegrees !== 0) {
      context.rotate(rotationDegrees);
    }
    if (crop) {
      context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
    }
    const fullSizeImage = await context.renderAsync();
    nativeReferences.push(fullSizeImage);

    const resizedImage = await context.resize(fitToMaxEdge(fullSizeImage, maxEdgePx)).renderAsync();
    nativeReferences.push(resizedImage);

    return await resizedImage.saveAsync({ format, compress: quality });
  } finally {
    for (const reference of nativeReferences) {
      reference.release();
    }
  }
};
