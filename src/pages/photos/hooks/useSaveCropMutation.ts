import { useMutation, useQueryClient } from "@tanstack/react-query";
import { getCropRect, type PhotoEdit } from "@/domain/photos/crop";
import { replacePhoto } from "@/lib/database/repositories/photo-repository";
import { storePhoto } from "@/lib/photos/editing/photo-storage";
import { usePhotoStorage } from "@/lib/photos/editing/usePhotoStorage";
import { getSessionPhotosKey } from "@/lib/photos/photo-queries";
import type { LocalMutation } from "@/lib/queries/local-mutation";
import type { CropSource } from "./useCropSourceQuery";

export const useSaveCropMutation = ({ photo, uri }: CropSource): LocalMutation<PhotoEdit> => {
  const storage = usePhotoStorage();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (edit) =>
      storePhoto(
        storage,
        { uri, rotationDegrees: edit.rotationDegrees, crop: getCropRect(photo, edit) },
        (db, image) => replacePhoto(db, photo.id, image),
      ),
    // The mutation waits for this, so the viewer never reopens on the deleted original.
    onSuccess: () => queryClient.refetchQueries({ queryKey: getSessionPhotosKey(photo.sessionId) }),
    meta: { isLocalWrite: true },
  });
};
