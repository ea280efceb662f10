import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { Timestamp } from "@/domain/records/synced-record";
import { importPhotos } from "@/lib/photos/editing/import-photos";
import { useSetImportStatus } from "@/lib/photos/editing/import-status";
import { requestSelection } from "@/lib/photos/editing/picker-recovery";
import { usePhotoStorage } from "@/lib/photos/editing/usePhotoStorage";
import type { PickedImage } from "@/lib/services/image.types";
import { showToast } from "@/shared/ui/toast-host/toast-store";

export type PhotosAddedHandler = (capturedAts: (Timestamp | null)[]) => void;

type OpenPicker = () => Promise<PickedImage[]>;

/** Returns a function that opens a picker and adds its result to the session. */
export const useAddPhotos = (
  sessionId: string,
  onPhotosAdded?: PhotosAddedHandler,
): ((openPicker: OpenPicker) => void) => {
  const { t } = useTranslation();
  const storage = usePhotoStorage();
  const setImportStatus = useSetImportStatus();

  const reportPickerFailure = (): PickedImage[] => {
    showToast({ message: t("photos.add.pickerFailed") });
    return [];
  };

  const { mutate } = useMutation({
    mutationFn: async (openPicker: OpenPicker) => {
      const selection = await requestSelection(storage.store, sessionId, () =>
        openPicker().catch(reportPickerFailure),
      );
      return importPhotos(storage, selection, setImportStatus);
    },
    onSuccess: (addedImages) => {
      if (addedImages.length > 0) {
        onPhotosAdded?.(addedImages.map(({ capturedAt }) => capturedAt));
      }
    },
    meta: { isLocalWrite: true },
  });
  return mutate;
};
