import * as ImagePicker from "expo-image-picker";
import type { ImagePickerService, PickedImage } from "@/lib/services/image.types";
import { parseCaptureTime } from "./capture-time";

// Quality 1 makes the picker copy the file, so a photo is compressed only once, by ImageService.
const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ["images"], quality: 1, exif: true };

const toPickedImages = ({ assets }: ImagePicker.ImagePickerResult): PickedImage[] =>
  (assets ?? []).map(({ uri, fileName, exif }) => ({
    uri,
    fileName: fileName ?? null,
    capturedAt: parseCaptureTime(exif ?? {}),
  }));

export const imagePicker: ImagePickerService = {
  takePhoto: async () => toPickedImages(await ImagePicker.launchCameraAsync(OPTIONS)),

  pickFromLibrary: async (maxCount) => {
    const result = await ImagePicker.launchImageLibraryAsync({
      ...OPTIONS,
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      // iOS converts HEIC and RAW to JPEG.
      preferredAssetRepresentationMode:
        ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    // Android's document picker, the fallback on older phones, ignores selectionLimit.
    return toPickedImages(result).slice(0, maxCount);
  },

  takePendingResult: async () => {
    const result = await ImagePicker.getPendingResultAsync();
    if (result === null) {
      return [];
    }
    if ("code" in result) {
      throw new Error(`pending picker result has error ${result.code}: ${result.message}`);
    }
    return toPickedImages(result);
  },
};
