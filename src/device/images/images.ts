import { Mutex } from "async-mutex";
import { File, FileMode } from "expo-file-system";
import { SaveFormat } from "expo-image-manipulator";
import type { ImageService, JpegFile, JpegOptions } from "@/lib/services/image.types";
import { flattenImage } from "./flatten-image";
import { transformImage } from "./transform-image";

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

const hasJpegSignature = (uri: string): boolean => {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    const header = handle.readBytes(JPEG_SIGNATURE.length);
    return JPEG_SIGNATURE.every((byte, index) => header[index] === byte);
  } finally {
    handle.close();
  }
};

const encodeJpeg = async (sourceUri: string, options: JpegOptions): Promise<JpegFile> => {
  if (hasJpegSignature(sourceUri)) {
    const { uri, width, height } = await transformImage(sourceUri, options, SaveFormat.JPEG);
    return { uri, width, height };
  }
  // Any other format may be transparent. expo-image-manipulator cannot fill a background, and
  // Android encodes transparent pixels as black.
  const { uri: pngUri } = await transformImage(sourceUri, options, SaveFormat.PNG);
  try {
    return await flattenImage(pngUri, options.quality);
  } finally {
    new File(pngUri).delete();
  }
};

// Each source is decoded at full size, so concurrent calls could exhaust memory.
const mutex = new Mutex();

const encodeJpegFile: ImageService["encodeJpegFile"] = (sourceUri, options) =>
  mutex.runExclusive(() => encodeJpeg(sourceUri, options));

export const images: ImageService = {
  encodeJpegFile,

  encodeJpegBase64: async (sourceUri, options) => {
    const jpegFile = new File((await encodeJpegFile(sourceUri, options)).uri);
    try {
      return await jpegFile.base64();
    } finally {
      jpegFile.delete();
    }
  },
};
