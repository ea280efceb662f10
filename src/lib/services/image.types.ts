import type { Rect, RotationDegrees } from "@/domain/photos/image-geometry";
import type { Timestamp } from "@/domain/records/synced-record";

export type PickedImage = {
  /** A temporary file in any format that the system decodes. */
  uri: string;
  /** The name in the photo library, when the system gives one. */
  fileName: string | null;
  /** The EXIF capture time, when the image has one. */
  capturedAt: Timestamp | null;
};

/** Each method returns an empty array when the user cancels. */
export type ImagePickerService = {
  takePhoto: () => Promise<PickedImage[]>;
  pickFromLibrary: (maxCount: number) => Promise<PickedImage[]>;
  /** Returns, once, the result that was pending when Android killed the app. */
  takePendingResult: () => Promise<PickedImage[]>;
};

export type JpegOptions = {
  /** A smaller image is never enlarged. */
  maxEdgePx: number;
  /** 0 to 1. */
  quality: number;
  /** Clockwise; applied before `crop`. */
  rotationDegrees?: RotationDegrees;
  /** In pixels of the rotated image; applied before resizing. */
  crop?: Rect;
};

export type JpegFile = { uri: string; width: number; height: number };

/** Output is upright, has no metadata, and shows transparent pixels as white. */
export type ImageService = {
  /** Writes a temporary file. */
  encodeJpegFile: (sourceUri: string, options: JpegOptions) => Promise<JpegFile>;
  encodeJpegBase64: (sourceUri: string, options: JpegOptions) => Promise<string>;
};
