import { randomUUID } from "expo-crypto";
import { MAX_PHOTO_EDGE_PX, THUMBNAIL_EDGE_PX } from "@/domain/records/photo";
import type { Database, LocalStore } from "@/lib/database/local-store";
import type { StoredImage } from "@/lib/database/repositories/photo-repository";
import { getPhotoPath } from "@/lib/photos/photo-paths";
import type { ImageService, JpegFile, JpegOptions } from "@/lib/services/image.types";
import type { FileService } from "@/lib/services/storage.types";

const FULL_OPTIONS = { maxEdgePx: MAX_PHOTO_EDGE_PX, quality: 0.9 };
const THUMBNAIL_OPTIONS = { maxEdgePx: THUMBNAIL_EDGE_PX, quality: 0.8 };

export type PhotoStorage = {
  userId: string;
  store: LocalStore;
  files: FileService;
  images: ImageService;
};

type ImageSource = { uri: string } & Pick<JpegOptions, "rotationDegrees" | "crop">;

export class UnreadableImageError extends Error {
  override readonly name = "UnreadableImageError";
}

const encodeSource = async (
  images: ImageService,
  { uri, ...transform }: ImageSource,
): Promise<JpegFile> => {
  try {
    return await images.encodeJpegFile(uri, { ...FULL_OPTIONS, ...transform });
  } catch (cause) {
    throw new UnreadableImageError(`uri ${uri} cannot be encoded as JPEG`, { cause });
  }
};

/**
 * Moves a JPEG of `source` and its thumbnail to durable storage, and only then runs `writeRecord`,
 * so no record ever lacks its files. A failure leaves neither a record nor a file.
 */
export const storePhoto = async (
  { userId, store, files, images }: PhotoStorage,
  source: ImageSource,
  writeRecord: (db: Database, image: StoredImage) => Promise<void>,
): Promise<void> => {
  const { uri, width, height } = await encodeSource(images, source);
  const thumbnail = await images.encodeJpegFile(uri, THUMBNAIL_OPTIONS);
  const id = randomUUID();
  const filePath = getPhotoPath(userId, id, "full");
  const thumbnailPath = getPhotoPath(userId, id, "thumbnail");
  try {
    await files.importFile(uri, filePath);
    await files.importFile(thumbnail.uri, thumbnailPath);
    await store.write((db) => writeRecord(db, { id, width, height, filePath, thumbnailPath }));
  } catch (error) {
    await Promise.all([files.deleteFile(filePath), files.deleteFile(thumbnailPath)]);
    throw error;
  }
};
