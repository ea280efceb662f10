import { useMutation } from "@tanstack/react-query";
import type { LocalPhoto } from "@/domain/records/photo";
import { buildFileName } from "@/domain/sharing/file-name";
import { useAccount } from "@/lib/account/AccountContext";
import { findSession } from "@/lib/database/repositories/session-repository";
import { getPhotoErrorMessage } from "@/lib/photos/photo-error-message";
import { usePhotoFileLoader } from "@/lib/photos/usePhotoFileLoader";
import { useServices } from "@/lib/services/ServicesContext";
import { showToast } from "@/shared/ui/toast-host/toast-store";

type PhotoSharing = { sharePhoto: (photo: LocalPhoto) => void; isSharing: boolean };

/** Opens the share sheet with the full-size file, downloading it first if necessary. */
export const useSharePhoto = (): PhotoSharing => {
  const { sharing } = useServices();
  const { store } = useAccount();
  const loadPhotoFile = usePhotoFileLoader();
  const { mutate, isPending } = useMutation({
    mutationFn: async (photo: LocalPhoto) => {
      const session = await store.read((db) => findSession(db, photo.sessionId));
      await sharing.shareFile(await loadPhotoFile(photo, "full"), {
        fileName: buildFileName(photo.artworkTitle ?? session?.title ?? "", "jpg"),
        mimeType: "image/jpeg",
      });
    },
    onError: (error) => showToast({ message: getPhotoErrorMessage(error) }),
  });
  return { sharePhoto: mutate, isSharing: isPending };
};
