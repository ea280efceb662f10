import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { type Image, Images } from "react-native-nitro-image";
import type { JpegFile } from "@/lib/services/image.types";

const WHITE = { r: 1, g: 1, b: 1, a: 1 };

// Without an alpha channel, Android allocates a 16-bit bitmap, which bands gradients.
const HAS_ALPHA_CHANNEL = true;

/** Draws an image over white and writes a temporary JPEG. `quality` is 0 to 1. */
export const flattenImage = async (sourceUri: string, quality: number): Promise<JpegFile> => {
  const source = await Images.loadFromFileAsync(sourceUri);
  const nativeImages: Image[] = [source];
  try {
    const { width, height } = source;
    const background = await Images.createBlankImageAsync(width, height, HAS_ALPHA_CHANNEL, WHITE);
    nativeImages.push(background);

    const flattened = await background.renderIntoAsync(source, 0, 0, width, height);
    nativeImages.push(flattened);

    const { uri } = new File(Paths.cache, `${randomUUID()}.jpg`);
    await flattened.saveToFileAsync(uri, "jpg", Math.round(quality * 100));
    return { uri, width, height };
  } finally {
    for (const image of nativeImages) {
      image.dispose();
    }
  }
};
