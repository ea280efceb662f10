import { selectDefaultPhotoType } from "@/domain/photos/photo-timing";
import { appendPhoto } from "@/lib/database/repositories/photo-repository";
import { findDraft, hasDraftOrSession } from "@/lib/database/repositories/session-draft-repository";
import type { PickedImage } from "@/lib/services/image.types";
import type { ImportFailure, SetImportStatus } from "./import-status";
import { type PhotoStorage, storePhoto, UnreadableImageError } from "./photo-storage";

export type PhotoSelection = { sessionId: string; pickedImages: PickedImage[] };

const importPhoto = (
  storage: PhotoStorage,
  sessionId: string,
  { uri, capturedAt }: PickedImage,
  isLastOfBatch: boolean,
): Promise<void> =>
  storePhoto(storage, { uri }, async (db, image) => {
    if (!(await hasDraftOrSession(db, sessionId))) {
      throw new Error(`sessionId ${sessionId} was discarded during the import`);
    }
    const takenAt = capturedAt ?? new Date().toISOString();
    const timer = await findDraft(db, "timer");
    const timerStartedAt =
      timer?.id === sessionId && timer.endedAt === null ? timer.startedAt : null;
    const photoType = selectDefaultPhotoType({ takenAt, timerStartedAt, isLastOfBatch });
    await appendPhoto(db, { ...image, sessionId, takenAt, photoType });
  });

/** Stores each image by itself, so a failure loses no other. Returns the images that were added. */
export const importPhotos = async (
  storage: PhotoStorage,
  { sessionId, pickedImages }: PhotoSelection,
  setStatus: SetImportStatus,
): Promise<PickedImage[]> => {
  const imageCount = pickedImages.length;
  const addedImages: PickedImage[] = [];
  const failures: ImportFailure[] = [];

  for (const [index, pickedImage] of pickedImages.entries()) {
    const imageNumber = index + 1;
    setStatus(sessionId, { progress: { imageNumber, imageCount }, failures: [] });
    try {
      await importPhoto(storage, sessionId, pickedImage, imageNumber === imageCount);
      addedImages.push(pickedImage);
    } catch (error) {
      const reason = error instanceof UnreadableImageError ? "unreadable" : "storage";
      failures.push({ reason, imageNumber, fileName: pickedImage.fileName });
    }
  }

  setStatus(sessionId, { progress: null, failures });
  return addedImages;
};
