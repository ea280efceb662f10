import { fitToMaxEdge } from "@/device/images/image-size";
import { getRotatedSize } from "@/domain/photos/crop";
import type { ImageService, JpegOptions } from "@/lib/services/image.types";
import { readBase64 } from "./read-base64";

const drawImage = async (
  sourceUri: string,
  { rotationDegrees = 0, crop, maxEdgePx }: JpegOptions,
): Promise<OffscreenCanvas> => {
  const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
  const rotatedSize = getRotatedSize(
    { width: bitmap.width, height: bitmap.height },
    rotationDegrees,
  );
  const region = crop ?? { x: 0, y: 0, ...rotatedSize };
  const { width, height } = fitToMaxEdge(region, maxEdgePx);

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  if (context === null) {
    throw new Error(`no 2d context for a ${width}x${height} canvas`);
  }
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.scale(width / region.width, height / region.height);
  context.translate(rotatedSize.width / 2 - region.x, rotatedSize.height / 2 - region.y);
  context.rotate((rotationDegrees * Math.PI) / 180);
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  bitmap.close();
  return canvas;
};

const encodeCanvas = (canvas: OffscreenCanvas, { quality }: JpegOptions): Promise<Blob> =>
  canvas.convertToBlob({ type: "image/jpeg", quality });

export const canvasImages: ImageService = {
  encodeJpegFile: async (sourceUri, options) => {
    const canvas = await drawImage(sourceUri, options);
    const uri = URL.createObjectURL(await encodeCanvas(canvas, options));
    return { uri, width: canvas.width, height: canvas.height };
  },

  encodeJpegBase64: async (sourceUri, options) =>
    readBase64(await encodeCanvas(await drawImage(sourceUri, options), options)),
};
