import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "@/lib/services/ServicesContext";
import { importPhotos } from "./import-photos";
import { useSetImportStatus } from "./import-status";
import { takeInterruptedSelection } from "./picker-recovery";
import { usePhotoStorage } from "./usePhotoStorage";

/** At launch, attaches the photo that was being taken when Android killed the app. */
export const usePickerRecovery = (): void => {
  const { imagePicker } = useServices();
  const storage = usePhotoStorage();
  const setImportStatus = useSetImportStatus();
  const { mutate: recoverSelection } = useMutation({
    mutationFn: async () => {
      const selection = await takeInterruptedSelection(storage.store, imagePicker);
      if (selection !== null) {
        await importPhotos(storage, selection, setImportStatus);
      }
    },
    meta: { isLocalWrite: true },
  });

  useEffect(() => recoverSelection(), [recoverSelection]);
};
